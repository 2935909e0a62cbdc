import { Gesture } from "react-native-gesture-handler";
import { useBoxGesture } from "./useBoxGesture";

/** One finger edits the boxes of `editor`. Two fingers zoom and move `viewport`. */
export function useCanvasGesture({ editor, viewport }) {
  const { boxGesture, cancelDrag } = useBoxGesture({ editor, imageBounds: viewport.imageBounds });

  // The first finger lands before the second, and can already have drawn or moved a box.
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onStart(cancelDrag)
    .onChange(({ scaleChange, focalX, focalY }) =>
      viewport.zoomBy(scaleChange, { x: focalX, y: focalY })
    );
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onStart(cancelDrag)
    .onChange(({ changeX, changeY }) => viewport.panBy({ x: changeX, y: changeY }));

  return Gesture.Simultaneous(boxGesture, pinchGesture, panGesture);
}
