import { getMapResolution, getTileRectangle, listBundledTiles } from "@fyraften/domain";
import { getBoundingRectangle, getDistance } from "./geometry.js";
import { listLabelCandidates } from "./listLabelCandidates.js";
import { FADE_RECTANGLE } from "./fadeMapEdges.js";

const CELL_SIZE = 4;
const LABEL_PADDING = 3;
const MIN_REPEAT_DISTANCE = 300;

/**
 * Chooses the labels of `zoom` for the whole city at once, so that none overlaps another and each
 * tile draws its part of a label that crosses its edge. Adds each label's bounding `rectangle`.
 */
export function placeLabels(layers, zoom) {
  const labelArea = getLabelArea(zoom);
  const occupiedCells = new Set();
  const labelsByText = new Map();

  for (const candidate of listLabelCandidates(layers, zoom)) {
    const sameTextLabels = labelsByText.get(candidate.text) ?? [];
    if (sameTextLabels.some((label) => getDistance(label, candidate) < MIN_REPEAT_DISTANCE))
      continue;

    const footprint = sampleFootprint(candidate);
    const rectangle = getBoundingRectangle(footprint);
    if (!containsRectangle(labelArea, rectangle)) continue;

    const cells = footprint.map(
      ({ x, y }) => `${Math.floor(x / CELL_SIZE)},${Math.floor(y / CELL_SIZE)}`
    );
    if (cells.some((cell) => occupiedCells.has(cell))) continue;

    for (const cell of cells) occupiedCells.add(cell);
    labelsByText.set(candidate.text, [...sameTextLabels, { ...candidate, rectangle }]);
  }
  return [...labelsByText.values()].flat();
}

// A label beyond this rectangle would be cut by the last tile of the level, or by the faded edge.
function getLabelArea(zoom) {
  const tiles = listBundledTiles(zoom);
  const topLeft = getTileRectangle(tiles[0]);
  const bottomRight = getTileRectangle(tiles.at(-1));
  const resolution = getMapResolution(zoom);
  return {
    left: Math.max(topLeft.left, FADE_RECTANGLE.left) / resolution,
    top: Math.max(topLeft.top, FADE_RECTANGLE.top) / resolution,
    right: Math.min(bottomRight.right, FADE_RECTANGLE.right) / resolution,
    bottom: Math.min(bottomRight.bottom, FADE_RECTANGLE.bottom) / resolution
  };
}

function containsRectangle(outer, inner) {
  return (
    inner.left >= outer.left &&
    inner.top >= outer.top &&
    inner.right <= outer.right &&
    inner.bottom <= outer.bottom
  );
}

// Returns points that cover the rotated, padded box of a label, and its dot if it has one.
function sampleFootprint({ x, y, angle, width, size, dot }) {
  const halfWidth = width / 2 + LABEL_PADDING;
  const halfHeight = size / 2 + LABEL_PADDING;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const points = dot ? [dot] : [];
  for (let along = -halfWidth; along <= halfWidth; along += CELL_SIZE / 2) {
    for (let across = -halfHeight; across <= halfHeight; across += CELL_SIZE / 2)
      points.push({ x: x + along * cos - across * sin, y: y + along * sin + across * cos });
  }
  return points;
}
