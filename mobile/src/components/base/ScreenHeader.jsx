import { XStack, YStack } from "@tamagui/stacks";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { MAX_DISPLAY_FONT_SCALE } from "../../theme/designTokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

/** A tab's large title or, with `onBack`, a pushed screen's compact one. */
export function ScreenHeader({ title, subtitle, onBack, trailing }) {
  return (
    <XStack
      alignItems="center"
      gap={12}
      paddingHorizontal="gutter"
      paddingTop={8}
      paddingBottom={12}
    >
      {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={() => onBack()} />}
      <YStack flex={1}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={onBack ? "heading" : "title"}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant={onBack ? "caption" : "body"}
            color="foregroundMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </YStack>
      {trailing}
    </XStack>
  );
}
