import { useWindowDimensions } from "react-native";

const MAX_PHOTO_HEIGHT = 148;
const PHOTO_TO_WINDOW_HEIGHT_RATIO = 0.19;

/** Returns a card's photo height, which shrinks so that a whole card fits on a small phone. */
export function useCoverPhotoHeight() {
  const { height } = useWindowDimensions();
  return Math.min(MAX_PHOTO_HEIGHT, Math.round(height * PHOTO_TO_WINDOW_HEIGHT_RATIO));
}
