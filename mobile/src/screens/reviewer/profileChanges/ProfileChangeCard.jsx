import { formatCopenhagenDate } from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import { toast } from "@tamagui/toast";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { useCallable } from "../../../state/queries/useCallable";
import { useAccount } from "../../../state/session/SessionProvider";
import { getFailureMessage } from "../../../utils/getFailureMessage";
import { ProfileComparison } from "../../shared/ProfileComparison";
import { DecisionButtons } from "../DecisionButtons";

export function ProfileChangeCard({ change, onDecline }) {
  const { userId, changeId, memberNumber, submittedAt } = change;
  const isOwnChange = useAccount().userId === userId;
  const approval = useCallable("approveProfileChange", {
    onSuccess: () => toast(`${memberNumber} is updated`)
  });

  return (
    <ContentCard>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" columnGap={12}>
        <AppText role="heading" variant="subhead" isTabular>
          {memberNumber}
        </AppText>
        <AppText variant="caption" color="foregroundMuted">
          Sent {formatCopenhagenDate(new Date(submittedAt), "d MMM")}
        </AppText>
      </XStack>
      <ProfileComparison change={change} />
      <FailureBanner error={approval.error} />
      {isOwnChange ? (
        <AlertBanner message={getFailureMessage({ reason: "self_review_forbidden" })} />
      ) : (
        <DecisionButtons
          refusalLabel="Decline"
          subject={memberNumber}
          isCompact
          isPending={approval.isPending}
          onRefuse={() => onDecline(change)}
          onApprove={() => approval.mutate({ memberUserId: userId, changeId })}
        />
      )}
    </ContentCard>
  );
}
