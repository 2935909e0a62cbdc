import { ActivityIndicator, StyleSheet } from "react-native";
import { MAX_HEADING_FONT_SCALE, RADII, SIZES } from "../../theme/designTokens";
import { usePalette } from "../../theme/usePalette";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableArea } from "./PressableArea";

const VARIANT_COLORS = {
  primary: { backgroundColor: "primary", borderColor: "primary", color: "onPrimary" },
  secondary: { backgroundColor: "surface", borderColor: "primary", color: "foreground" },
  quiet: { backgroundColor: "surface", borderColor: "borderSubtle", color: "foreground" },
  danger: { backgroundColor: "onDanger", borderColor: "onDanger", color: "background" },
  text: { color: "foreground" }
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
  style,
  ...pressableProps
}) {
  const palette = usePalette();
  const { backgroundColor, borderColor, color } = isDisabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  const colorStyle = {
    backgroundColor: palette[backgroundColor],
    borderColor: palette[borderColor] ?? "transparent"
  };

  // The pressable draws the frame itself: in a centred parent, Yoga would stretch a child with
  // flexGrow to the full height of the screen.
  return (
    <PressableArea
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.frame, isCompact && styles.compactFrame, colorStyle, { flex }, style]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator color={palette[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={isCompact ? 16 : 20} color={color} />}
      <AppText
        variant={isCompact ? "label" : "subhead"}
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZES.buttonHeight,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.round,
    borderWidth: SIZES.outline
  },
  compactFrame: { minHeight: SIZES.touchTarget, gap: 6, paddingHorizontal: 14 }
});
