import { formatCopenhagenTime, formatDkk, getRedemptionReference } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { memo } from "react";
import { AppText } from "../../../components/base/AppText";
import { StatusTag } from "../../../components/base/StatusTag";
import { useIsTextLarge } from "../../../components/base/useIsTextLarge";
import { SIZES } from "../../../theme/designTokens";
import { joinDetails } from "../../../utils/textFormats";

export const RedemptionRow = memo(function RedemptionRow({ redemption }) {
  const { id, redeemedAt, offerTitle, memberNumber, estSavingDkk, isOffline } = redemption;
  // Large text leaves no room for three columns.
  const isStacked = useIsTextLarge();

  return (
    <XStack
      accessible
      flexDirection={isStacked ? "column" : "row"}
      alignItems="flex-start"
      columnGap={12}
      paddingVertical={10}
      borderBottomWidth={SIZES.divider}
      borderColor="borderSubtle"
    >
      <AppText variant="subhead" isTabular style={{ flexShrink: 0 }}>
        {formatCopenhagenTime(new Date(redeemedAt))}
      </AppText>
      <YStack flex={isStacked ? undefined : 1} minWidth={0}>
        <AppText numberOfLines={2}>{offerTitle}</AppText>
        <AppText variant="caption" color="foregroundMuted" isTabular>
          {joinDetails(getRedemptionReference(id), estSavingDkk > 0 && formatDkk(estSavingDkk))}
        </AppText>
      </YStack>
      <YStack alignItems={isStacked ? "flex-start" : "flex-end"}>
        <AppText variant="label" color="foregroundMuted" isTabular style={{ lineHeight: 22 }}>
          {memberNumber ?? "Deleted"}
        </AppText>
        {isOffline && (
          <StatusTag label="Offline" icon={CloudOff} alignSelf="auto" paddingVertical={2} />
        )}
      </YStack>
    </XStack>
  );
});
