import { useWindowDimensions } from "react-native";

const WINDOW_HEIGHT_RATIO = 0.2;

/** The height of the picture at the top of a screen, which leaves a small phone room for text. */
export function useIllustrationHeight() {
  return useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
}
