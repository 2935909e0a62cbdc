// A box is `{ x, y, width, height }` and a point or offset is `{ x, y }`, each in fractions of the
// image's size. Every function returns a box that lies inside the image.

export const MIN_BOX_SIZE = { width: 0.06, height: 0.025 };
export const DEFAULT_BOX = { x: 0.3, y: 0.3, width: 0.4, height: 0.05 };

/** Returns the box between two corners. A level drag gives a box centred on its line. */
export function createBox(start, end) {
  const [x, width] = getSpan(start.x, end.x, MIN_BOX_SIZE.width);
  const [y, height] = getSpan(start.y, end.y, MIN_BOX_SIZE.height);
  return { x, y, width, height };
}

export function moveBox(box, offset) {
  return {
    ...box,
    x: clampValue(box.x + offset.x, 0, 1 - box.width),
    y: clampValue(box.y + offset.y, 0, 1 - box.height)
  };
}

/** Moves the bottom right corner by `offset`. */
export function resizeBox(box, offset) {
  return {
    ...box,
    width: clampValue(box.width + offset.x, MIN_BOX_SIZE.width, 1 - box.x),
    height: clampValue(box.height + offset.y, MIN_BOX_SIZE.height, 1 - box.y)
  };
}

/** Returns the index of the topmost box that contains `point`, or -1. */
export function findBoxIndex(boxes, { x, y }) {
  return boxes
    .map((box) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height)
    .lastIndexOf(true);
}

/** Returns the largest size with the aspect ratio of `image` that fits inside `frame`. */
export function getContainedSize(image, frame) {
  const scale = Math.min(frame.width / image.width, frame.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

function getSpan(from, to, minLength) {
  const [start, end] = [clampValue(from, 0, 1), clampValue(to, 0, 1)];
  const length = Math.max(Math.abs(end - start), minLength);
  return [clampValue((start + end - length) / 2, 0, 1 - length), length];
}

export function clampValue(value, min, max) {
  return Math.min(Math.max(value, min), max);
}
