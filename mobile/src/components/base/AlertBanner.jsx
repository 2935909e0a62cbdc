import { XStack, YStack } from "@tamagui/stacks";
import { SIZES, STATUS_TONES } from "../../theme/designTokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableArea } from "./PressableArea";
import { TONE_ICONS } from "./toneIcons";
import { useAnnouncement } from "./useAnnouncement";
import { useIsTextLarge } from "./useIsTextLarge";

const ACTION_STYLE = {
  minHeight: SIZES.touchTarget,
  minWidth: SIZES.touchTarget,
  justifyContent: "center"
};

export function AlertBanner({ tone = "neutral", icon, title, message, actionLabel, onAction }) {
  const { backgroundColor, color } = STATUS_TONES[tone];
  useAnnouncement(tone === "danger" ? message : null);
  const isTextLarge = useIsTextLarge();
  const action = onAction && (
    <PressableArea onPress={onAction} style={ACTION_STYLE}>
      <AppText variant="label" color={color} style={{ textDecorationLine: "underline" }}>
        {actionLabel}
      </AppText>
    </PressableArea>
  );

  return (
    <XStack
      role="alert"
      alignItems="center"
      gap={10}
      paddingHorizontal={14}
      borderRadius="input"
      backgroundColor={backgroundColor}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} size={18} color={color} />
      <YStack flex={1} paddingVertical={12}>
        {Boolean(title) && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        <AppText color={color} style={{ fontSize: 14, lineHeight: 20 }}>
          {message}
        </AppText>
        {isTextLarge && action}
      </YStack>
      {!isTextLarge && action}
    </XStack>
  );
}
