import { unprojectPoint } from "@fyraften/domain";
import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { clampView, getWorldPoint, scaleView, stepViewZoom } from "./cameraGeometry";
import { animateToView, getView, setCenter, startMomentum, stopMomentum } from "./cameraMotion";

const MAX_TAP_DISTANCE = 24;
const MAX_DOUBLE_TAP_DELAY_MS = 250;

/** Returns `moveGesture` (pan and pinch) and `tapGesture` (double tap, or a tap for `onPress`). */
export function useMapGestures({ camera, viewportStore }, onPress) {
  const size = useStore(
    viewportStore,
    useShallow(({ width, height }) => ({ width, height }))
  );
  // The last focal point of a pinch in the current touch sequence, or null.
  const focalPoint = useSharedValue(null);

  const moveGesture = useMemo(
    () =>
      Gesture.Simultaneous(
        createPanGesture(camera, focalPoint, size),
        createPinchGesture(camera, focalPoint, size)
      ),
    [camera, focalPoint, size]
  );
  const tapGesture = useMemo(
    () =>
      Gesture.Exclusive(
        createDoubleTapGesture(camera, size),
        createTapGesture(camera, size, onPress)
      ),
    [camera, size, onPress]
  );
  return { moveGesture, tapGesture };
}

function createPanGesture(camera, focalPoint, size) {
  return Gesture.Pan()
    .withTestId("map-pan")
    .averageTouches(true)
    .onBegin(() => {
      "worklet";
      focalPoint.set(null);
      stopMomentum(camera);
    })
    .onChange(({ changeX, changeY }) => {
      "worklet";
      const { x, y, resolution } = getView(camera);
      const view = { x: x - changeX * resolution, y: y - changeY * resolution, resolution };
      setCenter(camera, clampView(view, size));
    })
    .onEnd((event) => {
      "worklet";
      if (!focalPoint.get()) startMomentum(camera, event, size);
    });
}

function createPinchGesture(camera, focalPoint, size) {
  return Gesture.Pinch()
    .withTestId("map-pinch")
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      "worklet";
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) return;
      const point = { x: focalX, y: focalY };
      const view = scaleView(getView(camera), scaleChange, point, size);
      focalPoint.set(point);
      setCenter(camera, view);
      camera.resolution.set(view.resolution);
    })
    .onEnd(() => {
      "worklet";
      const point = focalPoint.get();
      if (point) animateToView(camera, stepViewZoom(getView(camera), 0, point, size));
    });
}

function createDoubleTapGesture(camera, size) {
  return Gesture.Tap()
    .withTestId("map-double-tap")
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => {
      "worklet";
      animateToView(camera, stepViewZoom(getView(camera), 1, event, size));
    });
}

function createTapGesture(camera, size, onPress) {
  const reportPress = (worldPoint) => onPress?.(unprojectPoint(worldPoint));
  return Gesture.Tap()
    .withTestId("map-tap")
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => {
      "worklet";
      scheduleOnRN(reportPress, getWorldPoint(getView(camera), event, size));
    });
}
