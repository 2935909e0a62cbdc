import { YStack } from "@tamagui/stacks";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useIsMembershipCheckOverdue } from "../../../state/session/useIsMembershipCheckOverdue";
import { useOwnMember } from "../../../state/useOwnMember";
import { SIZES } from "../../../theme/designTokens";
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
          {isCheckOverdue && <AlertBanner tone="warning" {...CHECK_OVERDUE_NOTICE} />}
          <CardWelcome member={member} />
          <MemberCard member={member} isCheckOverdue={isCheckOverdue} />
          {!isCheckOverdue && <OfflineBanner query={memberQuery} />}
          <RedemptionNotices />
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
      <YStack
        alignItems="center"
        gap={16}
        paddingVertical={56}
        borderRadius="card"
        borderWidth={SIZES.outline}
        borderColor="neutral"
      >
        <SkeletonBlock width={180} height={180} borderRadius="round" />
        <SkeletonBlock width="55%" height={28} />
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="50%" height={40} />
      </YStack>
      <SkeletonBlock height={72} borderRadius="panel" />
    </Skeleton>
  );
}
