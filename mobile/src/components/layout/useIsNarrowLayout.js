import { useWindowDimensions } from "react-native";

const MIN_REGULAR_TEXT_WIDTH = 350;

/** Whether a small phone or large text leaves too little room for two columns of text. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_TEXT_WIDTH;
}
