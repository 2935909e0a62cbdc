import { formatDiscount, formatDkk, getEstimatedSavingDkk } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { MAX_DISPLAY_FONT_SCALE } from "../../theme/designTokens";
import { AppText } from "../base/AppText";
import { ContentCard } from "../base/ContentCard";

export function SavingPanel({ offer }) {
  return (
    <ContentCard variant="muted" flexDirection="row" paddingVertical={12}>
      <YStack flex={1}>
        <AppText variant="heading" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {formatDiscount(offer)}
        </AppText>
        <AppText>{offer.title}</AppText>
      </YStack>
      <YStack accessible maxWidth="50%" paddingTop={4}>
        <AppText variant="caption" align="right">
          You save about
        </AppText>
        <AppText variant="heading" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE} align="right">
          {formatDkk(getEstimatedSavingDkk(offer))}
        </AppText>
      </YStack>
    </ContentCard>
  );
}
