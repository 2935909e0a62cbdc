import { Platform } from "react-native";

const MARGIN = 12;

/**
 * Returns the padding below a footer's buttons. The iOS `bottomInset` includes a margin above the
 * home indicator, whereas Android's ends at the edge of the navigation bar.
 */
export function getFooterPadding(bottomInset) {
  return Platform.OS === "android" ? bottomInset + MARGIN : Math.max(bottomInset, MARGIN);
}
