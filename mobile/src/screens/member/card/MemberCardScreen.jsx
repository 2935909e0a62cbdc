import { AlertBanner } from "../../../components/base/AlertBanner";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useIsMembershipCheckOverdue } from "../../../state/session/useIsMembershipCheckOverdue";
import { useOwnMember } from "../../../state/useOwnMember";
import { ProfileButton } from "../../account/ProfileButton";
import { CHECK_OVERDUE_NOTICE } from "../redeem/blockedNotices";
import { RedemptionNotices } from "../redeem/RedemptionNotices";
import { CardWelcome } from "./CardWelcome";
import { MemberCard } from "./MemberCard";
import { MemberCardSkeleton } from "./MemberCardSkeleton";
import { SavingsSummary } from "./SavingsSummary";

export function MemberCardScreen() {
  const memberQuery = useOwnMember();
  const isCheckOverdue = useIsMembershipCheckOverdue(useCurrentTime());
  const member = memberQuery.data;

  return (
    <ScreenLayout
      title="Your card"
      subtitle="Show it when you order"
      headerTrailing={<ProfileButton />}
    >
      {member ? (
        <>
          {isCheckOverdue && <AlertBanner tone="warning" {...CHECK_OVERDUE_NOTICE} />}
          <MemberCard member={member} isCheckOverdue={isCheckOverdue}>
            <OfflineBanner query={memberQuery} isInline />
          </MemberCard>
          <CardWelcome member={member} />
          <RedemptionNotices />
          <SavingsSummary />
        </>
      ) : (
        <QueryFallback query={memberQuery} skeleton={<MemberCardSkeleton />} />
      )}
    </ScreenLayout>
  );
}
