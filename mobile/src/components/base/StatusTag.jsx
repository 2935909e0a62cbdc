import { XStack, YStack } from "@tamagui/stacks";
import { MAX_DISPLAY_FONT_SCALE, STATUS_TONES } from "../../theme/designTokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TONE_ICONS } from "./toneIcons";

/** `tone` is a key of STATUS_TONES. Other props go to its XStack. */
export function StatusTag({ label, tone = "neutral", icon, ...stackProps }) {
  const { backgroundColor, color } = STATUS_TONES[tone];
  const hasDot = tone === "live" && !icon;

  return (
    <XStack
      alignSelf="flex-start"
      alignItems="center"
      maxWidth="100%"
      gap={5}
      paddingHorizontal={10}
      paddingVertical={5}
      borderRadius="round"
      backgroundColor={backgroundColor}
      {...stackProps}
    >
      {hasDot ? (
        <YStack width={8} height={8} borderRadius="round" backgroundColor={color} />
      ) : (
        <Icon icon={icon ?? TONE_ICONS[tone]} size={14} color={color} />
      )}
      <AppText variant="tag" color={color} maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
        {label}
      </AppText>
    </XStack>
  );
}
