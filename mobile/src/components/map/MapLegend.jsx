import { XStack, YStack } from "@tamagui/stacks";
import { MAX_DISPLAY_FONT_SCALE, SIZES } from "../../theme/designTokens";
import { AppText } from "../base/AppText";
import { MapPin } from "./MapPin";

const ENTRIES = [
  { variant: "tonight", label: "Offer tonight" },
  { variant: "other", label: "Not tonight" }
];

export function MapLegend() {
  return (
    <YStack
      accessible
      role="img"
      aria-label="Legend: green pins have an offer tonight, grey pins do not"
      alignSelf="flex-start"
      gap={4}
      paddingHorizontal={10}
      paddingVertical={8}
      borderRadius="input"
      borderWidth={SIZES.outline}
      borderColor="borderSubtle"
      backgroundColor="surface"
    >
      {ENTRIES.map(({ variant, label }) => (
        <XStack key={variant} alignItems="center" gap={6}>
          <MapPin variant={variant} size={14} />
          <AppText variant="tag" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            {label}
          </AppText>
        </XStack>
      ))}
    </YStack>
  );
}
