import { formatCopenhagenDate } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { toast } from "@tamagui/toast";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { StatusTag } from "../../../components/base/StatusTag";
import { useCallable } from "../../../state/queries/useCallable";
import { joinDetails } from "../../../utils/textFormats";

/** With `onViewMember` the card also names the reported member. */
export function ReportCard({ report, onViewMember }) {
  const closing = useCallable("closeMemberReport", { onSuccess: () => toast("Report closed") });
  const closeReport = () => closing.mutate({ reportId: report.id });
  const buttonProps = { isCompact: true, style: { flexGrow: 1 } };

  return (
    <ContentCard>
      <YStack gap={2}>
        {onViewMember && (
          <XStack
            flexWrap="wrap"
            alignItems="baseline"
            justifyContent="space-between"
            columnGap={12}
          >
            <AppText variant="subhead">{report.reportedName}</AppText>
            <AppText variant="label" color="foregroundMuted" isTabular>
              {report.reportedMemberNumber}
            </AppText>
          </XStack>
        )}
        <AppText variant="caption" color="foregroundMuted">
          {joinDetails(
            `Reported by ${report.reporterName ?? "a deleted account"}`,
            formatCopenhagenDate(new Date(report.createdAt), "d MMM")
          )}
        </AppText>
      </YStack>
      {Boolean(report.note) && <AppText>{report.note}</AppText>}
      <FailureBanner error={closing.error} onRetry={closeReport} />
      {report.status === "open" ? (
        <XStack flexWrap="wrap" gap={8}>
          <ActionButton
            label="Close report"
            variant="quiet"
            isLoading={closing.isPending}
            onPress={closeReport}
            {...buttonProps}
          />
          {onViewMember && (
            <ActionButton
              label="View member"
              variant="secondary"
              onPress={onViewMember}
              {...buttonProps}
            />
          )}
        </XStack>
      ) : (
        <StatusTag tone="success" label="Closed" />
      )}
    </ContentCard>
  );
}
