import { formatDiscount } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { MAX_DISPLAY_FONT_SCALE } from "../../theme/designTokens";
import { AppText } from "../base/AppText";

export function DiscountTag({ offer, label = formatDiscount(offer) }) {
  return (
    <YStack
      alignSelf="flex-start"
      paddingHorizontal={10}
      paddingVertical={3}
      borderRadius="small"
      backgroundColor="highlight"
    >
      <AppText
        variant="heading"
        color="onBright"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={{ fontSize: 16, lineHeight: 22 }}
      >
        {label}
      </AppText>
    </YStack>
  );
}
