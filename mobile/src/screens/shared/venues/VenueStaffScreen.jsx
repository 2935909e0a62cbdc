import { formatCopenhagenDate } from "@fyraften/domain";
import KeyRound from "lucide-react-native/icons/key-round";
import Store from "lucide-react-native/icons/store";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { Avatar } from "../../../components/base/Avatar";
import { EmptyState } from "../../../components/base/EmptyState";
import { IconButton } from "../../../components/base/IconButton";
import { ListRow } from "../../../components/base/ListRow";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { RowGroup } from "../../../components/base/RowGroup";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { useAccount, useActiveView } from "../../../state/session/SessionProvider";
import { useVenue, useVenueStaff } from "../../../state/venues/useVenue";
import { joinDetails } from "../../../utils/textFormats";
import { IconLine } from "../IconLine";
import { PeopleSkeleton } from "../PeopleSkeleton";
import { InviteStaffSheet } from "./InviteStaffSheet";
import { PinResetSuggestion } from "./PinResetSuggestion";
import { RemoveStaffSheet } from "./RemoveStaffSheet";

export function VenueStaffScreen({ navigation, route }) {
  const { venueId } = route.params;
  const { data: venue } = useVenue(venueId);
  const staffQuery = useVenueStaff(venueId);
  const isDashboard = useActiveView().kind === "venue";
  const [isInviting, setIsInviting] = useState(false);
  const [staffToRemove, setStaffToRemove] = useState(null);

  return (
    <ScreenLayout
      title="Staff"
      subtitle={venue?.name}
      onBack={navigation.goBack}
      footer={
        <>
          {isDashboard && venue && <PinResetSuggestion venue={venue} />}
          <ActionButton
            label="Invite by e-mail"
            icon={UserRoundPlus}
            onPress={() => setIsInviting(true)}
          />
        </>
      }
    >
      <OfflineBanner query={staffQuery} />
      {staffQuery.data ? (
        <StaffList staff={staffQuery.data} onRemove={setStaffToRemove} />
      ) : (
        <QueryFallback query={staffQuery} skeleton={<PeopleSkeleton />} />
      )}
      <InviteStaffSheet
        isOpen={isInviting}
        venueId={venueId}
        onClose={() => setIsInviting(false)}
      />
      {staffToRemove && (
        <RemoveStaffSheet staffMember={staffToRemove} onClose={() => setStaffToRemove(null)} />
      )}
    </ScreenLayout>
  );
}

function StaffList({ staff, onRemove }) {
  const { userId } = useAccount();
  const isNarrow = useIsNarrowLayout();
  if (staff.length === 0) {
    return (
      <EmptyState
        icon={UserRoundPlus}
        title="Nobody runs this venue"
        message="Invite a manager, and the venue can be reactivated."
      />
    );
  }

  const isRemovable = staff.length > 1;
  return (
    <>
      <RowGroup>
        {staff.map((staffMember) => (
          <ListRow
            key={staffMember.id}
            leading={!isNarrow && <Avatar fullName={staffMember.email} size={40} />}
            title={staffMember.email}
            subtitle={joinDetails(
              staffMember.userId === userId && "You",
              `Added ${formatCopenhagenDate(new Date(staffMember.addedAt))}`
            )}
            trailing={
              isRemovable && (
                <IconButton
                  icon={UserRoundMinus}
                  label={`Remove ${staffMember.email}`}
                  variant="bare"
                  color="foregroundMuted"
                  onPress={() => onRemove(staffMember)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <IconLine icon={Store} variant="caption">
        Everyone here can edit offers and events, read redemptions and reset the PIN.
      </IconLine>
      <IconLine icon={KeyRound} variant="caption">
        To confirm a discount at the table, staff only need the PIN.
      </IconLine>
      {!isRemovable && (
        <IconLine icon={UserRoundMinus} variant="caption">
          The last person can&apos;t be removed. Invite someone else first.
        </IconLine>
      )}
    </>
  );
}
