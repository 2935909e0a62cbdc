import { XStack } from "@tamagui/stacks";
import { ActivityIndicator } from "react-native";
import { SIZES } from "../../theme/designTokens";
import { usePalette } from "../../theme/usePalette";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableArea } from "./PressableArea";

const VARIANT_COLORS = {
  primary: { backgroundColor: "primary", borderColor: "primary", color: "onPrimary" },
  secondary: { backgroundColor: "surface", borderColor: "primary", color: "foreground" },
  quiet: { backgroundColor: "surface", borderColor: "borderSubtle", color: "foreground" },
  danger: { backgroundColor: "onDanger", borderColor: "onDanger", color: "background" },
  text: { backgroundColor: "transparent", borderColor: "transparent", color: "foreground" }
};
const DISABLED_COLORS = { backgroundColor: "neutral", borderColor: "neutral", color: "onNeutral" };

export function ActionButton({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  flex,
  ...pressableProps
}) {
  const palette = usePalette();
  const { color, ...frameColors } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <PressableArea
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={{ flex }}
      {...pressableProps}
    >
      <XStack
        minHeight={isCompact ? SIZES.touchTarget : SIZES.buttonHeight}
        flexGrow={1}
        paddingHorizontal={isCompact ? 14 : 16}
        paddingVertical={6}
        gap={isCompact ? 6 : 8}
        alignItems="center"
        justifyContent="center"
        borderRadius="round"
        borderWidth={SIZES.outline}
        {...frameColors}
      >
        {isLoading && <ActivityIndicator color={palette[color]} />}
        {icon && !isLoading && <Icon icon={icon} size={isCompact ? 16 : 20} color={color} />}
        <AppText variant={isCompact ? "label" : "subhead"} color={color} align="center">
          {label}
        </AppText>
      </XStack>
    </PressableArea>
  );
}
