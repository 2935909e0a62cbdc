import { AppText } from "../../../components/base/AppText";
import { MAX_DISPLAY_FONT_SCALE } from "../../../theme/designTokens";

/** Text above the keypad. Its scale is limited, or large text would push the keys off the screen. */
export function CardText(textProps) {
  return <AppText maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE} {...textProps} />;
}
