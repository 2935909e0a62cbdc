import { MAX_REDACTION_COUNT } from "@fyraften/domain";
import { useRef } from "react";
import { Gesture } from "react-native-gesture-handler";
import { SIZES } from "../../../theme/designTokens";
import { createBox, findBoxIndex, moveBox, resizeBox } from "../../../utils/redactionGeometry";

const MIN_DRAG_DISTANCE = 4;

/**
 * A drag resizes the selected box from its corner, moves the box under the finger, or else draws
 * a new one. `size` is the image's size on screen, and `editor` comes from useBoxEditor.
 */
export function useBoxGesture({ editor, size }) {
  const drag = useRef(null);
  const getFractions = ({ x, y }) => ({ x: x / size.width, y: y / size.height });

  function isOnCorner(point, box) {
    const distanceX = (point.x - box.x - box.width) * size.width;
    const distanceY = (point.y - box.y - box.height) * size.height;
    return Math.hypot(distanceX, distanceY) <= SIZES.touchTarget / 2;
  }

  function beginDrag(event) {
    const { boxes, selectedIndex } = editor;
    const start = getFractions(event);
    const isResizing = selectedIndex >= 0 && isOnCorner(start, boxes[selectedIndex]);
    const hitIndex = isResizing ? selectedIndex : findBoxIndex(boxes, start);
    editor.selectBox(hitIndex);

    if (hitIndex < 0) {
      const canAddBox = boxes.length < MAX_REDACTION_COUNT;
      drag.current = canAddBox
        ? { index: boxes.length, getBox: (end) => createBox(start, end) }
        : null;
      return;
    }
    const changeBox = isResizing ? resizeBox : moveBox;
    drag.current = {
      index: hitIndex,
      getBox: (end) => changeBox(boxes[hitIndex], { x: end.x - start.x, y: end.y - start.y })
    };
  }

  function updateDrag(event) {
    if (drag.current) editor.setBox(drag.current.index, drag.current.getBox(getFractions(event)));
  }

  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(beginDrag)
    .onUpdate(updateDrag);
}
