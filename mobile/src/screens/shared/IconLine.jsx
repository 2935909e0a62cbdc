import { XStack, YStack } from "@tamagui/stacks";
import { useWindowDimensions } from "react-native";
import { AppText } from "../../components/base/AppText";
import { Icon } from "../../components/base/Icon";
import { TEXT_STYLES } from "../../theme/designTokens";

/** Muted text whose `icon` is centred on the first line at any text size. */
export function IconLine({ icon, variant = "body", ...textProps }) {
  const { fontScale } = useWindowDimensions();

  return (
    <XStack gap={8}>
      <YStack height={TEXT_STYLES[variant].lineHeight * fontScale} justifyContent="center">
        <Icon icon={icon} size={16} color="foregroundMuted" />
      </YStack>
      <AppText
        variant={variant}
        color="foregroundMuted"
        style={{ flex: 1, minWidth: 0 }}
        {...textProps}
      />
    </XStack>
  );
}
