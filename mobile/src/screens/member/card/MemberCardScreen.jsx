import { AlertBanner } from "../../../components/base/AlertBanner";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useIsMembershipCheckOverdue } from "../../../state/session/useIsMembershipCheckOverdue";
import { useOwnMember } from "../../../state/useOwnMember";
import { ProfileButton } from "../../account/ProfileButton";
import { CHECK_OVERDUE_NOTICE } from "../redeem/blockedNotices";
import { RedemptionNotices } from "../redeem/RedemptionNotices";
import { CardWelcome } from "./CardWelcome";
import { MemberCard } from "./MemberCard";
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
          {isCheckOverdue ? (
            <AlertBanner tone="warning" {...CHECK_OVERDUE_NOTICE} />
          ) : (
            <OfflineBanner query={memberQuery} />
          )}
          <RedemptionNotices />
          <CardWelcome member={member} />
          <MemberCard member={member} isCheckOverdue={isCheckOverdue} />
          <SavingsSummary />
        </>
      ) : (
        <QueryFallback query={memberQuery} skeleton={<CardSkeleton />} />
      )}
    </ScreenLayout>
  );
}

function CardSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={480} borderRadius="card" />
      <SkeletonBlock height={72} borderRadius="panel" />
    </Skeleton>
  );
}
