import { MAX_REDACTION_COUNT } from "@fyraften/domain";
import { useRef } from "react";
import { Gesture } from "react-native-gesture-handler";
import { SIZES } from "../../../theme/designTokens";
import { createBox, findBoxIndex, moveBox, resizeBox } from "../../../utils/redactionGeometry";
import { getImagePoint } from "./viewportGeometry";

const MIN_DRAG_DISTANCE = 4;

/**
 * A drag resizes the selected box from its corner, moves the box under the finger, or else draws
 * a new one. `imageBounds` is the image's position and size in the view that has the gesture.
 * `cancelDrag` undoes the drag that is under way.
 */
export function useBoxGesture({ editor, imageBounds }) {
  const drag = useRef(null);

  function isOnCorner(point, box) {
    const distanceX = (point.x - box.x - box.width) * imageBounds.width;
    const distanceY = (point.y - box.y - box.height) * imageBounds.height;
    return Math.hypot(distanceX, distanceY) <= SIZES.touchTarget / 2;
  }

  function beginDrag(event) {
    const { boxes, selectedBox, selectedIndex } = editor;
    const start = getImagePoint(event, imageBounds);
    const isResizing = Boolean(selectedBox) && isOnCorner(start, selectedBox);
    const hitIndex = isResizing ? selectedIndex : findBoxIndex(boxes, start);
    const initialState = { boxes, selectedIndex: hitIndex };
    editor.selectBox(hitIndex);

    if (hitIndex < 0) {
      const canAddBox = boxes.length < MAX_REDACTION_COUNT;
      drag.current = canAddBox
        ? { initialState, index: boxes.length, getBox: (end) => createBox(start, end) }
        : null;
      return;
    }
    const changeBox = isResizing ? resizeBox : moveBox;
    drag.current = {
      initialState,
      index: hitIndex,
      getBox: (end) => changeBox(boxes[hitIndex], { x: end.x - start.x, y: end.y - start.y })
    };
  }

  function updateDrag(event) {
    if (!drag.current) return;
    editor.setBox(drag.current.index, drag.current.getBox(getImagePoint(event, imageBounds)));
  }

  function cancelDrag() {
    if (drag.current) editor.restoreState(drag.current.initialState);
    drag.current = null;
  }

  function finishDrag(_event, isCompleted) {
    if (isCompleted) drag.current = null;
    else cancelDrag();
  }

  const boxGesture = Gesture.Pan()
    .withTestId("box-drag")
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(beginDrag)
    .onUpdate(updateDrag)
    .onFinalize(finishDrag);

  return { boxGesture, cancelDrag };
}
