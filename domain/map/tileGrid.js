import { CITY_BOUNDS } from "./cityBounds.js";
import {
  getDetailZoom,
  getMapResolution,
  getViewportRectangle,
  MIN_MAP_ZOOM,
  projectBounds
} from "./projection.js";

/** A tile's side in screen points. Its image has twice as many pixels. */
export const TILE_SIZE = 512;

/** A decoded tile takes 4 MB of memory. */
const MAX_MOUNTED_TILE_COUNT = 12;

/** The area that the map's geodata covers. */
export const MAP_EXTENT = { west: 12.42, east: 12.7, south: 55.595, north: 55.75 };

const INNER_CITY_BOUNDS = { west: 12.52, east: 12.62, south: 55.655, north: 55.71 };
const TILED_BOUNDS_BY_ZOOM = {
  11: MAP_EXTENT,
  12: MAP_EXTENT,
  13: MAP_EXTENT,
  14: MAP_EXTENT,
  15: CITY_BOUNDS,
  16: INNER_CITY_BOUNDS
};
// In points beyond the viewport, so that a tile is decoded before a drag reveals it.
const DETAIL_MARGIN = 32;
const UNDERLAY_MARGIN = 128;

/** Returns every bundled tile `{ zoom, column, row }` of `zoom`, row by row. */
export function listBundledTiles(zoom) {
  return listTilesInRange(zoom, getBundledRange(zoom));
}

/** Returns the index of a tile in `listBundledTiles(zoom)`, or -1 if it is not bundled. */
export function getBundledTileIndex({ zoom, column, row }) {
  const { firstColumn, lastColumn, firstRow, lastRow } = getBundledRange(zoom);
  if (column < firstColumn || column > lastColumn || row < firstRow || row > lastRow) return -1;
  return (row - firstRow) * (lastColumn - firstColumn + 1) + column - firstColumn;
}

export function getTileRectangle({ zoom, column, row }) {
  const span = getTileSpan(zoom);
  return {
    left: column * span,
    top: row * span,
    right: (column + 1) * span,
    bottom: (row + 1) * span
  };
}

export function formatTileKey({ zoom, column, row }) {
  return `${zoom}-${column}-${row}`;
}

export function parseTileKey(tileKey) {
  const [zoom, column, row] = tileKey.split("-").map(Number);
  return { zoom, column, row };
}

/**
 * Returns the keys of the tiles to mount for `viewport`, in drawing order: the detail level over an
 * underlay of the level below. One of the two stays mounted through a change of level in either
 * direction, so the map is never blank while the new level decodes. Any room that is left goes to
 * the two levels below those, which do the same for a jump over several levels.
 */
export function getVisibleTileKeys(viewport, zoom = getDetailZoom(viewport.resolution)) {
  const listKeys = (level, margin) =>
    listCoveringTiles(Math.max(level, MIN_MAP_ZOOM), getViewportRectangle(viewport, margin)).map(
      formatTileKey
    );
  const requiredKeys = new Set([
    ...listKeys(zoom, DETAIL_MARGIN),
    ...listKeys(zoom - 1, UNDERLAY_MARGIN)
  ]);
  if (requiredKeys.size > MAX_MOUNTED_TILE_COUNT) return getVisibleTileKeys(viewport, zoom - 1);

  const tileKeys = new Set([
    ...requiredKeys,
    ...listKeys(zoom - 2, DETAIL_MARGIN),
    ...listKeys(zoom - 3, DETAIL_MARGIN)
  ]);
  return [...tileKeys].slice(0, MAX_MOUNTED_TILE_COUNT).sort();
}

function listCoveringTiles(zoom, rectangle) {
  return listTilesInRange(zoom, getTileRange(zoom, rectangle))
    .map(findBundledAncestor)
    .filter(Boolean);
}

// Returns `tile` if it is bundled, else the nearest bundled tile that contains it, else null.
function findBundledAncestor(tile) {
  if (getBundledTileIndex(tile) >= 0) return tile;
  if (tile.zoom === MIN_MAP_ZOOM) return null;
  return findBundledAncestor({
    zoom: tile.zoom - 1,
    column: Math.floor(tile.column / 2),
    row: Math.floor(tile.row / 2)
  });
}

function getBundledRange(zoom) {
  return getTileRange(zoom, projectBounds(TILED_BOUNDS_BY_ZOOM[zoom]));
}

function getTileRange(zoom, { left, top, right, bottom }) {
  const span = getTileSpan(zoom);
  return {
    firstColumn: Math.floor(left / span),
    lastColumn: Math.floor(right / span),
    firstRow: Math.floor(top / span),
    lastRow: Math.floor(bottom / span)
  };
}

function listTilesInRange(zoom, { firstColumn, lastColumn, firstRow, lastRow }) {
  const tiles = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++)
      tiles.push({ zoom, column, row });
  }
  return tiles;
}

function getTileSpan(zoom) {
  return TILE_SIZE * getMapResolution(zoom);
}
