import { formatCopenhagenDate } from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import { toast } from "@tamagui/toast";
import { ActionButton } from "../../../components/base/ActionButton";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { useCallable } from "../../../state/queries/useCallable";
import { useAccount } from "../../../state/session/SessionProvider";
import { getFailureMessage } from "../../../utils/getFailureMessage";
import { ProfileComparison } from "../../shared/ProfileComparison";

export function ProfileChangeCard({ change, onDecline }) {
  const { userId, changeId, memberNumber, submittedAt } = change;
  const isOwnChange = useAccount().userId === userId;
  const approval = useCallable("approveProfileChange", {
    onSuccess: () => toast(`${memberNumber} is updated`)
  });

  return (
    <ContentCard>
      <XStack alignItems="center" justifyContent="space-between" gap={12}>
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
        <XStack gap={8}>
          <ActionButton
            label="Decline"
            aria-label={`Decline ${memberNumber}`}
            variant="secondary"
            isCompact
            isDisabled={approval.isPending}
            flex={1}
            onPress={() => onDecline(change)}
          />
          <ActionButton
            label="Approve"
            aria-label={`Approve ${memberNumber}`}
            isCompact
            isLoading={approval.isPending}
            flex={1}
            onPress={() => approval.mutate({ memberUserId: userId, changeId })}
          />
        </XStack>
      )}
    </ContentCard>
  );
}
