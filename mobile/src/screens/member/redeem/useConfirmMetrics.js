import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsTextLarge } from "../../../components/base/useIsTextLarge";
import { SIZES } from "../../../theme/designTokens";

const MIN_REGULAR_SAFE_HEIGHT = 700;
const KEY_TO_SAFE_HEIGHT_RATIO = 0.08;
const MAX_KEY_HEIGHT = 64;

/** `isCompact` says that a short screen or large text leaves no room for the full-size card. */
export function useConfirmMetrics() {
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - top - bottom;
  const isTextLarge = useIsTextLarge();
  const keyHeight = isTextLarge ? 0 : Math.round(safeHeight * KEY_TO_SAFE_HEIGHT_RATIO);

  return {
    isCompact: isTextLarge || safeHeight < MIN_REGULAR_SAFE_HEIGHT,
    keyHeight: Math.min(MAX_KEY_HEIGHT, Math.max(SIZES.touchTarget, keyHeight))
  };
}
