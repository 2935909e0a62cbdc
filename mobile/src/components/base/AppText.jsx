import { Text } from "react-native";
import {
  FONT_FAMILIES,
  MAX_DISPLAY_FONT_SCALE,
  MAX_HEADING_FONT_SCALE,
  TEXT_STYLES
} from "../../theme/designTokens";
import { usePalette } from "../../theme/usePalette";
import { addEmailLineBreaks } from "../../utils/addEmailLineBreaks";

const MAX_FONT_SCALES = {
  display: MAX_DISPLAY_FONT_SCALE,
  title: MAX_DISPLAY_FONT_SCALE,
  heading: MAX_HEADING_FONT_SCALE
};

/** `variant` is a key of TEXT_STYLES and `color` a palette key. Other props go to Text. */
export function AppText({
  variant = "body",
  color = "foreground",
  align,
  flex,
  isTabular = false,
  style,
  children,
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
  // Selectable text would be copied with the invisible characters.
  const canAddBreaks = typeof children === "string" && !textProps.selectable;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[baseStyle, style]}
      {...textProps}
    >
      {canAddBreaks ? addEmailLineBreaks(children) : children}
    </Text>
  );
}
