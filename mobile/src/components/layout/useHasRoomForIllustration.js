import { useIsTextLarge } from "../base/useIsTextLarge";
import { useIsShortLayout } from "./useIsShortLayout";

/** Whether an EmptyState below two rows of controls keeps its button in view with a picture. */
export function useHasRoomForIllustration() {
  const isShort = useIsShortLayout();
  const isTextLarge = useIsTextLarge();
  return !isShort && !isTextLarge;
}
