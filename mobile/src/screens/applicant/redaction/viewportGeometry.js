import { clampValue, getContainedSize } from "../../../utils/redactionGeometry";

// A viewport is `{ scale, center }`. At scale 1 the whole image fits, and `center` is the point of
// the image, in fractions of its size, in the middle of the frame. A `layout` is the sizes
// `{ image, frame }`. A frame point is in points from the frame's top left corner.

export const MIN_SCALE = 1;
export const MAX_SCALE = 4;
export const INITIAL_VIEWPORT = { scale: MIN_SCALE, center: { x: 0.5, y: 0.5 } };

/** Returns the image's `{ left, top, width, height }` in the frame. */
export function getImageBounds({ scale, center }, layout) {
  const { width, height } = getScaledSize(scale, layout);
  return {
    left: getOffset(center.x, width, layout.frame.width),
    top: getOffset(center.y, height, layout.frame.height),
    width,
    height
  };
}

/** Converts `framePoint` to fractions of the image that has `bounds`. */
export function getImagePoint(framePoint, { left, top, width, height }) {
  return { x: (framePoint.x - left) / width, y: (framePoint.y - top) / height };
}

/** Scales by `factor`, and moves the part of the image at the frame point `from` to `to`. */
export function transformViewport(viewport, { factor = 1, from, to = from }, layout) {
  const imagePoint = getImagePoint(from, getImageBounds(viewport, layout));
  const scale = clampValue(viewport.scale * factor, MIN_SCALE, MAX_SCALE);
  const { width, height } = getScaledSize(scale, layout);
  return {
    scale,
    center: {
      x: imagePoint.x + (layout.frame.width / 2 - to.x) / width,
      y: imagePoint.y + (layout.frame.height / 2 - to.y) / height
    }
  };
}

function getScaledSize(scale, { image, frame }) {
  const { width, height } = getContainedSize(image, frame);
  return { width: width * scale, height: height * scale };
}

// An image shorter than the frame is centred, and a longer one leaves no gap at either end.
function getOffset(centerFraction, imageLength, frameLength) {
  const spareLength = frameLength - imageLength;
  if (spareLength >= 0) return spareLength / 2;
  return clampValue(frameLength / 2 - centerFraction * imageLength, spareLength, 0);
}
