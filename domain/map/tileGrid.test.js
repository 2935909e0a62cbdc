import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { CITY_BOUNDS } from "./cityBounds.js";
import {
  getMapResolution,
  getViewportRectangle,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  projectBounds,
  projectPosition,
  unprojectPoint
} from "./projection.js";
import {
  getBundledTileIndex,
  getTileRectangle,
  getVisibleTileKeys,
  listBundledTiles,
  MAP_EXTENT,
  parseTileKey
} from "./tileGrid.js";

const NYHAVN = { lat: 55.6798, lng: 12.5906 };
const PHONE_SIZE = { width: 440, height: 870 };
const CITY = projectBounds(CITY_BOUNDS);
const centers = fc.record({
  x: fc.integer({ min: Math.ceil(CITY.left), max: Math.floor(CITY.right) }),
  y: fc.integer({ min: Math.ceil(CITY.top), max: Math.floor(CITY.bottom) })
});
const viewports = fc
  .record({
    center: centers,
    zoomPercent: fc.integer({ min: MIN_MAP_ZOOM * 100, max: MAX_MAP_ZOOM * 100 }),
    width: fc.integer({ min: 280, max: 1400 }),
    height: fc.integer({ min: 150, max: 1400 })
  })
  .map(({ center, zoomPercent, ...size }) => buildViewport(center, zoomPercent / 100, size));

// The expected values come from OpenStreetMap's slippy-map formula, for tiles of 1024 pixels.
test("Nyhavn is on the expected tile and pixel at zoom 16", () => {
  assert.deepEqual(locatePixel(NYHAVN, 16), { column: 17530, row: 10255, x: 24, y: 657 });
});

test("Nyhavn is on the expected tile and pixel at zoom 12", () => {
  assert.deepEqual(locatePixel(NYHAVN, 12), { column: 1095, row: 640, x: 641, y: 1001 });
});

test("unprojecting reverses projecting", () => {
  fc.assert(
    fc.property(centers, (point) => {
      const { x, y } = projectPosition(unprojectPoint(point));
      return Math.hypot(x - point.x, y - point.y) < 1e-6;
    }),
    { seed: 1 }
  );
});

test("a tile's index is its position in the list of bundled tiles", () => {
  const tiles = listBundledTiles(15);

  assert.deepEqual(tiles.map(getBundledTileIndex), [...tiles.keys()]);
});

test("no viewport mounts more than 12 tiles", () => {
  fc.assert(
    fc.property(viewports, (viewport) => getVisibleTileKeys(viewport).length <= 12),
    { seed: 2, numRuns: 2000 }
  );
});

test("only bundled tiles are mounted", () => {
  fc.assert(
    fc.property(viewports, (viewport) =>
      listVisibleTiles(viewport).every((tile) => getBundledTileIndex(tile) >= 0)
    ),
    { seed: 3, numRuns: 500 }
  );
});

test("the mounted tiles cover all of the geodata in view", () => {
  fc.assert(
    fc.property(viewports, (viewport) => isCovered(viewport, listVisibleTiles(viewport))),
    { seed: 4, numRuns: 500 }
  );
});

test("the tiles that stay mounted through a change of level cover a phone's screen", () => {
  const zooms = fc.integer({ min: MIN_MAP_ZOOM, max: MAX_MAP_ZOOM - 1 });

  fc.assert(
    fc.property(centers, zooms, (center, zoom) => {
      const before = buildViewport(center, zoom + 0.45, PHONE_SIZE);
      const after = buildViewport(center, zoom + 0.55, PHONE_SIZE);
      const keysAfter = getVisibleTileKeys(after);
      const keptKeys = getVisibleTileKeys(before).filter((key) => keysAfter.includes(key));
      return isCovered(before, keptKeys.map(parseTileKey));
    }),
    { seed: 5, numRuns: 500 }
  );
});

test("the overview's tiles stay mounted through a jump to street level", () => {
  const [overview, street] = [12, 15].map((zoom) =>
    buildViewport(projectPosition(NYHAVN), zoom, PHONE_SIZE)
  );

  const keptKeys = getVisibleTileKeys(street).filter((key) =>
    getVisibleTileKeys(overview).includes(key)
  );

  assert.ok(isCovered(street, keptKeys.map(parseTileKey)));
});

test("a large phone at a whole zoom level always gets that level's tiles", () => {
  const zooms = fc.integer({ min: MIN_MAP_ZOOM, max: 15 });

  fc.assert(
    fc.property(centers, zooms, (center, zoom) => {
      return listVisibleTiles(buildViewport(center, zoom, PHONE_SIZE)).at(-1).zoom === zoom;
    }),
    { seed: 6, numRuns: 500 }
  );
});

test("zoom 16 outside the inner city shows the tiles of zoom 15", () => {
  const vanlose = projectPosition({ lat: 55.6866, lng: 12.485 });

  const tiles = listVisibleTiles(buildViewport(vanlose, 16, PHONE_SIZE));

  assert.equal(tiles.at(-1).zoom, 15);
});

function buildViewport(center, zoom, size) {
  return { ...center, ...size, resolution: getMapResolution(zoom) };
}

function listVisibleTiles(viewport) {
  return getVisibleTileKeys(viewport).map(parseTileKey);
}

function locatePixel(position, zoom) {
  const point = projectPosition(position);
  const tile = listBundledTiles(zoom).find((tile) => containsPoint(getTileRectangle(tile), point));
  const { left, top, right } = getTileRectangle(tile);
  const toPixel = (offset) => Math.floor((offset / (right - left)) * 1024);
  return {
    column: tile.column,
    row: tile.row,
    x: toPixel(point.x - left),
    y: toPixel(point.y - top)
  };
}

function isCovered(viewport, tiles) {
  const { left, top, right, bottom } = getViewportRectangle(viewport);
  const fractions = [0, 0.25, 0.5, 0.75, 1];
  return fractions
    .flatMap((u) =>
      fractions.map((v) => ({ x: left + (right - left) * u, y: top + (bottom - top) * v }))
    )
    .filter((point) => containsPoint(projectBounds(MAP_EXTENT), point))
    .every((point) => tiles.some((tile) => containsPoint(getTileRectangle(tile), point)));
}

function containsPoint({ left, top, right, bottom }, { x, y }) {
  return x >= left && x <= right && y >= top && y <= bottom;
}
