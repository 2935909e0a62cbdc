import ClipboardPen from "lucide-react-native/icons/clipboard-pen";
import Handshake from "lucide-react-native/icons/handshake";
import IdCard from "lucide-react-native/icons/id-card";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Store from "lucide-react-native/icons/store";
import { ContentSection } from "../../components/base/ContentSection";
import { ListRow } from "../../components/base/ListRow";
import { RowGroup } from "../../components/base/RowGroup";
import { useAccount, useActiveView, useSession } from "../../state/session/SessionProvider";
import { isSameView, listViews } from "../../state/session/views";
import { useVenue } from "../../state/venues/useVenue";

const VIEW_ROWS = {
  reviewer: {
    icon: ShieldCheck,
    title: "Reviewer console",
    subtitle: "Applications, members and venues"
  },
  membership: { icon: IdCard, title: "My membership", subtitle: "Card, offers and friends" },
  partnerRequest: {
    icon: Handshake,
    title: "Become a partner",
    subtitle: "Offer a discount"
  }
};
const APPLICANT_ROW = {
  icon: ClipboardPen,
  title: "Apply for membership",
  subtitle: "Get your own card"
};

/** The other parts of the app that this account can use. */
export function ViewSwitcher() {
  const { access } = useAccount();
  const activeView = useActiveView();
  const selectView = useSession((session) => session.selectView);
  const otherViews = listViews(access).filter((view) => !isSameView(view, activeView));
  const hasOtherRole = otherViews.some((view) => view.kind !== "partnerRequest");

  return (
    <ContentSection title={hasOtherRole ? "Switch to" : "Run a venue?"}>
      <RowGroup>
        {otherViews.map((view) => {
          const onPress = () =>
            selectView(
              view.kind === "partnerRequest" ? { ...view, previousView: activeView } : view
            );
          if (view.kind === "venue")
            return <VenueViewRow key={view.venueId} venueId={view.venueId} onPress={onPress} />;

          const isApplicant = view.kind === "membership" && !access.memberStatus;
          return (
            <ListRow
              key={view.kind}
              {...(isApplicant ? APPLICANT_ROW : VIEW_ROWS[view.kind])}
              onPress={onPress}
            />
          );
        })}
      </RowGroup>
    </ContentSection>
  );
}

function VenueViewRow({ venueId, onPress }) {
  const { data: venue } = useVenue(venueId);
  return (
    <ListRow
      icon={Store}
      title={venue?.name ?? "Your venue"}
      subtitle="Venue dashboard"
      onPress={onPress}
    />
  );
}
