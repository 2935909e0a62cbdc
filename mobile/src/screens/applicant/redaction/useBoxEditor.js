import { useState } from "react";

/** The boxes being edited. `selectedIndex` is -1 while none is selected. */
export function useBoxEditor(initialBoxes) {
  const [boxes, setBoxes] = useState(initialBoxes);
  const [selectedIndex, selectBox] = useState(-1);

  return {
    boxes,
    selectedIndex,
    selectedBox: boxes[selectedIndex],
    selectBox,
    isChanged: boxes !== initialBoxes,

    /** Replaces the box at `index`, or appends one when `index` is the box count. */
    setBox(index, box) {
      setBoxes((current) => [...current.slice(0, index), box, ...current.slice(index + 1)]);
      selectBox(index);
    },

    restoreState(state) {
      setBoxes(state.boxes);
      selectBox(state.selectedIndex);
    },

    removeSelectedBox() {
      setBoxes(boxes.filter((_, index) => index !== selectedIndex));
      selectBox(-1);
    }
  };
}
