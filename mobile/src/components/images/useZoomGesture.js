import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const IDENTITY = { scale: 1, x: 0, y: 0 };

/** Pinch, pan and double-tap zoom for content that fills a frame of `width` by `height`. */
export function useZoomGesture({ width, height }) {
  const transform = useSharedValue(IDENTITY);
  const frame = { width, height };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(zoomAround(transform.get(), scaleChange, { x: focalX, y: focalY }, frame));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, frame));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const isZoomed = transform.get().scale > 1;
      transform.set(
        withTiming(isZoomed ? IDENTITY : zoomAround(IDENTITY, DOUBLE_TAP_SCALE, { x, y }, frame))
      );
    });

  const imageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function zoomBy(factor) {
    const center = { x: width / 2, y: height / 2 };
    transform.set(withTiming(zoomAround(transform.get(), factor, center, frame)));
  }

  return { gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap), imageStyle, zoomBy };
}

// A worklet becomes a constant, so clampTransform must be declared before zoomAround captures it.
function clampTransform({ scale, x, y }, frame) {
  "worklet";
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales by `factor` while the content under `point` stays in position. */
function zoomAround({ scale, x, y }, factor, point, frame) {
  "worklet";
  const nextScale = clamp(scale * factor, 1, MAX_SCALE);
  const ratio = nextScale / scale;
  const originX = point.x - frame.width / 2;
  const originY = point.y - frame.height / 2;
  return clampTransform(
    { scale: nextScale, x: originX + (x - originX) * ratio, y: originY + (y - originY) * ratio },
    frame
  );
}
