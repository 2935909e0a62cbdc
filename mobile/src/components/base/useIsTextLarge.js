import { useWindowDimensions } from "react-native";
import { MAX_DISPLAY_FONT_SCALE } from "../../theme/designTokens";

/** Whether the system's text size is too large for text and a control to share a line. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale > MAX_DISPLAY_FONT_SCALE;
}
