import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "../../../components/base/AppText";
import { Icon } from "../../../components/base/Icon";
import { STATUS_TONES } from "../../../theme/designTokens";
import { formatRecentInstant, joinDetails } from "../../../utils/textFormats";
import { getAuditAction } from "./auditActions";

export function AuditEntryRow({ entry, now }) {
  const { label, icon, tone = "neutral" } = getAuditAction(entry.action);
  const { backgroundColor, color } = STATUS_TONES[tone];

  return (
    <XStack accessible alignItems="flex-start" gap={12} paddingVertical={12}>
      <YStack padding={10} borderRadius="input" backgroundColor={backgroundColor}>
        <Icon icon={icon} color={color} />
      </YStack>
      <YStack flex={1} gap={2}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText>{entry.targetName ?? "A deleted account"}</AppText>
        {Boolean(entry.note) && (
          <AppText variant="caption" color="foregroundMuted">
            “{entry.note}”
          </AppText>
        )}
        <AppText variant="caption" color="foregroundMuted">
          {joinDetails(
            formatRecentInstant(new Date(entry.createdAt), now),
            entry.reviewerEmail ?? "a former reviewer"
          )}
        </AppText>
      </YStack>
    </XStack>
  );
}
