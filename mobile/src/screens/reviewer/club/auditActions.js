import CalendarX from "lucide-react-native/icons/calendar-x";
import Flag from "lucide-react-native/icons/flag";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Store from "lucide-react-native/icons/store";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import Trash from "lucide-react-native/icons/trash-2";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import UserRoundX from "lucide-react-native/icons/user-round-x";

/** The sentence, icon and optional tone of each audit entry's `action`. */
const AUDIT_ACTIONS = {
  application_approved: { label: "Approved an application", icon: UserRoundCheck, tone: "success" },
  application_rejected: { label: "Rejected an application", icon: UserRoundX, tone: "danger" },
  profile_change_approved: {
    label: "Approved a new name or photo",
    icon: UserRoundCheck,
    tone: "success"
  },
  profile_change_rejected: {
    label: "Declined a new name or photo",
    icon: UserRoundX,
    tone: "danger"
  },
  member_suspended: { label: "Suspended a member", icon: UserRoundX, tone: "danger" },
  member_reinstated: { label: "Reinstated a member", icon: UserRoundCheck, tone: "success" },
  report_closed: { label: "Closed a report", icon: Flag },
  account_deleted: { label: "Deleted an account on request", icon: Trash, tone: "danger" },
  reviewer_added: { label: "Added a reviewer", icon: ShieldCheck },
  reviewer_removed: { label: "Removed a reviewer", icon: ShieldCheck },
  partner_request_approved: { label: "Approved a partner request", icon: Store, tone: "success" },
  partner_request_declined: { label: "Declined a partner request", icon: Store, tone: "danger" },
  venue_created: { label: "Created a venue", icon: Store, tone: "success" },
  venue_updated: { label: "Edited a venue", icon: Store },
  venue_deactivated: { label: "Deactivated a venue", icon: Store, tone: "danger" },
  venue_reactivated: { label: "Reactivated a venue", icon: Store, tone: "success" },
  staff_invited: { label: "Invited staff", icon: Store },
  staff_removed: { label: "Removed staff", icon: Store },
  offer_takedown: { label: "Took down an offer", icon: TicketPercent, tone: "danger" },
  event_takedown: { label: "Took down an event", icon: CalendarX, tone: "danger" }
};

/** An entry written by a newer backend can have an action that this build does not know. */
export function getAuditAction(action) {
  return AUDIT_ACTIONS[action] ?? { label: action.replace(/_/g, " "), icon: ShieldCheck };
}
