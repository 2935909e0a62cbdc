import { useWindowDimensions } from "react-native";

const WINDOW_HEIGHT_RATIO = 0.2;

/** The height of the picture above an application's status. */
export function useIllustrationHeight() {
  return useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
}
