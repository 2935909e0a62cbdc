import { formatCopenhagenDate } from "@fyraften/domain";
import CirclePause from "lucide-react-native/icons/circle-pause";
import { AlertBanner } from "../../components/base/AlertBanner";
import { EmptyState } from "../../components/base/EmptyState";
import { OfflineBanner } from "../../components/base/OfflineBanner";
import { RowGroup } from "../../components/base/RowGroup";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { useOwnMember } from "../../state/useOwnMember";
import { ProfileButton } from "../account/ProfileButton";
import { ContactRow } from "../shared/ContactRow";
import { RedemptionNotices } from "./redeem/RedemptionNotices";

export function SuspendedScreen() {
  const query = useOwnMember();
  const member = query.data;

  return (
    <ScreenLayout
      title="Membership"
      subtitle={member?.memberNumber}
      headerTrailing={<ProfileButton />}
    >
      <OfflineBanner query={query} />
      <RedemptionNotices />
      <EmptyState
        icon={CirclePause}
        venueKind="bar"
        title="Your membership is suspended"
        message="Your card, offers and events are paused. We'll e-mail you if that changes."
      />
      {Boolean(member?.suspensionNote) && (
        <AlertBanner
          tone="warning"
          title={`From the club, ${formatCopenhagenDate(new Date(member.suspendedAt), "d MMMM")}`}
          message={member.suspensionNote}
        />
      )}
      <RowGroup>
        <ContactRow />
      </RowGroup>
    </ScreenLayout>
  );
}
