import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ENTRY_OFFSET = 240;
const DISMISS_OFFSET = 70;
const DISMISS_POINTS_PER_SECOND = 800;
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/**
 * Returns the style that slides a sheet in on mount, and the downward drag or fling that calls
 * `onDismiss`. With `shouldStayOpen`, the sheet slides back after that call.
 */
export function useSheetMotion(onDismiss, { shouldStayOpen = false } = {}) {
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .withTestId("sheet-drag")
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissed =
        isCompleted && (translationY > DISMISS_OFFSET || velocityY > DISMISS_POINTS_PER_SECOND);
      if (isDismissed) scheduleOnRN(onDismiss);
      if (!isDismissed || shouldStayOpen) offset.set(withTiming(0, SLIDE_TIMING));
    });

  return { slideStyle, dragGesture };
}
