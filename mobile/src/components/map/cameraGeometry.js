import {
  CITY_BOUNDS,
  getMapResolution,
  MAP_EXTENT,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  projectBounds,
  projectPosition
} from "@fyraften/domain";

// A view is `{ x, y, resolution }`: the world coordinates at the centre of the map, and the world
// units per screen point. A size is `{ width, height }` in points.
// A worklet captures its callees when it is defined, so each one comes before its callers.

const CITY = projectBounds(CITY_BOUNDS);
const EXTENT = projectBounds(MAP_EXTENT);
const MIN_RESOLUTION = getMapResolution(MAX_MAP_ZOOM);
const MAX_RESOLUTION = getMapResolution(MIN_MAP_ZOOM);
// Below this level the tiles cover only part of a phone's screen.
const MIN_ROUNDED_ZOOM = 12;
const NO_PADDING = { top: 0, bottom: 0, horizontal: 0 };

function clampNumber(value, min, max) {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

function getAxisLimits(cityMin, cityMax, extentMin, extentMax, halfSpan) {
  "worklet";
  const middle = (extentMin + extentMax) / 2;
  return [
    clampNumber(extentMin + halfSpan, cityMin, middle),
    clampNumber(extentMax - halfSpan, middle, cityMax)
  ];
}

/** Returns the `[min, max]` of `x` and `y` that keep the centre in the city and the screen filled. */
export function getCenterLimits(resolution, size) {
  "worklet";
  const halfWidth = (size.width / 2) * resolution;
  const halfHeight = (size.height / 2) * resolution;
  return {
    x: getAxisLimits(CITY.left, CITY.right, EXTENT.left, EXTENT.right, halfWidth),
    y: getAxisLimits(CITY.top, CITY.bottom, EXTENT.top, EXTENT.bottom, halfHeight)
  };
}

export function clampView({ x, y, resolution }, size) {
  "worklet";
  const limits = getCenterLimits(resolution, size);
  return {
    x: clampNumber(x, limits.x[0], limits.x[1]),
    y: clampNumber(y, limits.y[0], limits.y[1]),
    resolution
  };
}

/** Returns the world coordinates under `screenPoint`, measured from the map's top left corner. */
export function getWorldPoint(view, screenPoint, size) {
  "worklet";
  return {
    x: view.x + (screenPoint.x - size.width / 2) * view.resolution,
    y: view.y + (screenPoint.y - size.height / 2) * view.resolution
  };
}

/** Returns `view` magnified by `scale`, with the same spot under `focalPoint`. */
export function scaleView(view, scale, focalPoint, size) {
  "worklet";
  const resolution = clampNumber(view.resolution / scale, MIN_RESOLUTION, MAX_RESOLUTION);
  const anchor = getWorldPoint(view, focalPoint, size);
  const ratio = resolution / view.resolution;
  const x = anchor.x + (view.x - anchor.x) * ratio;
  const y = anchor.y + (view.y - anchor.y) * ratio;
  return clampView({ x, y, resolution }, size);
}

/** Returns `view` at its nearest whole zoom level plus `levelCount`, where tiles are sharp. */
export function stepViewZoom(view, levelCount, focalPoint, size) {
  "worklet";
  const resolution = 2 ** (Math.round(Math.log2(view.resolution)) - levelCount);
  return scaleView(view, view.resolution / resolution, focalPoint, size);
}

/**
 * Returns the view that centres `positions` inside `padding`, at the highest zoom from `minZoom` to
 * `maxZoom` at which they all fit. From MIN_ROUNDED_ZOOM up, that zoom is a whole level.
 */
export function getFramingView(framing, size) {
  const { positions, minZoom = MIN_MAP_ZOOM, maxZoom = MAX_MAP_ZOOM } = framing;
  const padding = { ...NO_PADDING, ...framing.padding };
  const points = positions.map(projectPosition);
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];

  const fittingResolution = Math.max(
    (right - left) / Math.max(size.width - 2 * padding.horizontal, 1),
    (bottom - top) / Math.max(size.height - padding.top - padding.bottom, 1)
  );
  const exactZoom = MAX_MAP_ZOOM - Math.log2(fittingResolution);
  const fittingZoom = exactZoom < MIN_ROUNDED_ZOOM ? exactZoom : Math.floor(exactZoom);
  const zoom = clampNumber(fittingZoom, minZoom, Math.min(maxZoom, MAX_MAP_ZOOM));
  const resolution = getMapResolution(zoom);
  const y = (top + bottom) / 2 + ((padding.bottom - padding.top) / 2) * resolution;
  return clampView({ x: (left + right) / 2, y, resolution }, size);
}
