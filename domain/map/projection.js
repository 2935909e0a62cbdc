// World coordinates are Web Mercator, in screen points at MAX_MAP_ZOOM, with y growing southwards.
// Zoom levels are OpenStreetMap's: the world is 256 * 2 ** zoom points wide.

export const MIN_MAP_ZOOM = 11;
export const MAX_MAP_ZOOM = 16;

const WORLD_SIZE = 256 * 2 ** MAX_MAP_ZOOM;

/** Returns the world coordinates `{ x, y }` of a position. */
export function projectPosition({ lat, lng }) {
  const mercatorY = Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
  return {
    x: (lng / 360 + 0.5) * WORLD_SIZE,
    y: (0.5 - mercatorY / (2 * Math.PI)) * WORLD_SIZE
  };
}

/** Returns the position `{ lat, lng }` at world coordinates. */
export function unprojectPoint({ x, y }) {
  const mercatorY = (0.5 - y / WORLD_SIZE) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.exp(mercatorY)) * 360) / Math.PI - 90,
    lng: (x / WORLD_SIZE - 0.5) * 360
  };
}

/** Returns the world rectangle `{ left, top, right, bottom }` of bounds in degrees. */
export function projectBounds({ west, east, south, north }) {
  const topLeft = projectPosition({ lat: north, lng: west });
  const bottomRight = projectPosition({ lat: south, lng: east });
  return { left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
}

/** Returns how many world units one screen point spans at `zoom`. */
export function getMapResolution(zoom) {
  return 2 ** (MAX_MAP_ZOOM - zoom);
}

/** Returns the world rectangle that `viewport` shows, grown by `margin` points on each side. */
export function getViewportRectangle({ x, y, resolution, width, height }, margin = 0) {
  const halfWidth = (width / 2 + margin) * resolution;
  const halfHeight = (height / 2 + margin) * resolution;
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

/** Returns the whole zoom level whose tiles and clusters are shown at `resolution`. */
export function getDetailZoom(resolution) {
  const zoom = Math.round(MAX_MAP_ZOOM - Math.log2(resolution));
  return Math.min(Math.max(zoom, MIN_MAP_ZOOM), MAX_MAP_ZOOM);
}
