import { Text } from "react-native";
import { FONT_FAMILIES, MAX_DISPLAY_FONT_SCALE, TEXT_STYLES } from "../../theme/designTokens";
import { usePalette } from "../../theme/usePalette";

const LARGE_VARIANTS = ["display", "title"];

/** `variant` is a key of TEXT_STYLES and `color` a palette key. Other props go to Text. */
export function AppText({
  variant = "body",
  color = "foreground",
  align,
  flex,
  isTabular = false,
  style,
  ...textProps
}) {
  const { font, fontSize, lineHeight } = TEXT_STYLES[variant];
  const baseStyle = {
    fontFamily: FONT_FAMILIES[font],
    fontSize,
    lineHeight,
    color: usePalette()[color],
    textAlign: align,
    flex,
    flexShrink: 1,
    fontVariant: isTabular ? ["tabular-nums"] : undefined
  };

  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? MAX_DISPLAY_FONT_SCALE : undefined}
      style={[baseStyle, style]}
      {...textProps}
    />
  );
}
