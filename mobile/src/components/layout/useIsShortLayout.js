import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** Whether the phone is too short for a screen's full-size pictures. */
export function useIsShortLayout() {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
