import { cancelAnimation, Easing, withDecay, withTiming } from "react-native-reanimated";
import { getCenterLimits } from "./cameraGeometry";

// A camera holds the `x`, `y` and `resolution` of a view as shared values.

const BASE_DURATION_MS = 180;
// Gives each zoom level on the way time to decode before the one below it is unmounted.
const DURATION_PER_ZOOM_LEVEL_MS = 140;
const EASING = Easing.out(Easing.quad);

export function getView(camera) {
  "worklet";
  return { x: camera.x.get(), y: camera.y.get(), resolution: camera.resolution.get() };
}

export function setCenter(camera, { x, y }) {
  "worklet";
  camera.x.set(x);
  camera.y.set(y);
}

// Interpolating the resolution, rather than the zoom level, keeps the focal point of a zoom still.
export function animateToView(camera, view) {
  "worklet";
  const levelCount = Math.abs(Math.log2(view.resolution / camera.resolution.get()));
  const duration = BASE_DURATION_MS + levelCount * DURATION_PER_ZOOM_LEVEL_MS;
  camera.x.set(withTiming(view.x, { duration, easing: EASING }));
  camera.y.set(withTiming(view.y, { duration, easing: EASING }));
  camera.resolution.set(withTiming(view.resolution, { duration, easing: EASING }));
}

/** Continues a drag that ended at `velocityX` and `velocityY`, in points per second. */
export function startMomentum(camera, { velocityX, velocityY }, size) {
  "worklet";
  const resolution = camera.resolution.get();
  const limits = getCenterLimits(resolution, size);
  camera.x.set(withDecay({ velocity: -velocityX * resolution, clamp: limits.x }));
  camera.y.set(withDecay({ velocity: -velocityY * resolution, clamp: limits.y }));
}

export function stopMomentum(camera) {
  "worklet";
  cancelAnimation(camera.x);
  cancelAnimation(camera.y);
}

/** Returns the transform that moves a view from the centre of the map to world `x` and `y`. */
export function getTranslation(camera, x, y) {
  "worklet";
  const resolution = camera.resolution.get();
  return [
    { translateX: (x - camera.x.get()) / resolution },
    { translateY: (y - camera.y.get()) / resolution }
  ];
}
