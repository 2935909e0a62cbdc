import { AppText } from "../../../components/base/AppText";
import { MAX_DISPLAY_FONT_SCALE } from "../../../theme/designTokens";

/** Text with a limited scale, so that the whole card, or the keypad below it, stays on screen. */
export function CardText(textProps) {
  return <AppText maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE} {...textProps} />;
}
