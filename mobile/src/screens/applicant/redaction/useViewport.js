import { useState } from "react";
import { getImageBounds, INITIAL_VIEWPORT, transformViewport } from "./viewportGeometry";

/** The zoom and position of `image`. Pass the size of the view that shows it to `setFrame`. */
export function useViewport(image) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  const layout = { image, frame };
  const frameCenter = { x: frame.width / 2, y: frame.height / 2 };
  const applyChange = (change) =>
    setViewport((current) => transformViewport(current, change, layout));

  return {
    scale: viewport.scale,
    imageBounds: getImageBounds(viewport, layout),
    setFrame,

    zoomBy(factor, framePoint = frameCenter) {
      applyChange({ factor, from: framePoint });
    },

    /** Moves the image by `offset`, in points. */
    panBy(offset) {
      applyChange({ from: { x: 0, y: 0 }, to: offset });
    },

    centerOnBox({ x, y, width, height }) {
      setViewport(({ scale }) => ({ scale, center: { x: x + width / 2, y: y + height / 2 } }));
    }
  };
}
