import assert from "node:assert/strict";
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import test from "node:test";
import { fileURLToPath } from "node:url";
import {
  formatTileKey,
  getTileRectangle,
  listBundledTiles,
  projectPosition
} from "@fyraften/domain";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { MAP_PALETTES } from "../../mobile/src/theme/mapPalettes.js";
import { drawTile } from "./drawTile.js";
import { formatTileSources } from "./formatTileSources.js";
import { doRectanglesOverlap, getBoundingRectangle } from "./geometry.js";
import { placeLabels } from "./placeLabels.js";
import { LAYER_NAMES, readLayers } from "./readLayers.js";

const TILE_DIRECTORY = fileURLToPath(new URL("../../mobile/assets/map", import.meta.url));
const THEME_NAMES = Object.keys(MAP_PALETTES);
const ZOOMS = [11, 12, 13, 14, 15, 16];
const EMPTY_LAYERS = Object.fromEntries(LAYER_NAMES.map((layerName) => [layerName, []]));
const NYHAVN_TILE = { zoom: 16, column: 17530, row: 10255 };
const NYHAVN_CANAL = { lat: 55.67955, lng: 12.59155 };
const NYHAVN_NORTH_QUAY = { lat: 55.67965, lng: 12.5921 };
const MAX_COMPRESSION_ERROR = 12;

test("each theme has exactly the bundled tiles", async () => {
  const expectedNames = ZOOMS.flatMap(listBundledTiles).map(
    (tile) => `${formatTileKey(tile)}.webp`
  );

  for (const themeName of THEME_NAMES)
    assert.deepEqual((await readdir(join(TILE_DIRECTORY, themeName))).sort(), expectedNames.sort());
});

test("the committed require table matches the tile grid", async () => {
  const source = await readFile(join(TILE_DIRECTORY, "tileSources.js"), "utf8");

  assert.deepEqual(listImagePaths(source), listImagePaths(formatTileSources(THEME_NAMES, ZOOMS)));
});

test("the tiles of both themes take at most 20 MB", async () => {
  const paths = listImagePaths(formatTileSources(THEME_NAMES, ZOOMS));

  const files = await Promise.all(paths.map((path) => stat(join(TILE_DIRECTORY, path))));

  assert.ok(files.reduce((byteCount, file) => byteCount + file.size, 0) <= 20_000_000);
});

for (const themeName of THEME_NAMES) {
  test(`the ${themeName} tile shows water at the position of Nyhavn's canal`, async () => {
    const pixel = await readCommittedPixel(themeName, NYHAVN_CANAL);

    assertColor(pixel, MAP_PALETTES[themeName].water);
  });

  test(`the ${themeName} tile shows a street at the position of Nyhavn's quay`, async () => {
    const pixel = await readCommittedPixel(themeName, NYHAVN_NORTH_QUAY);

    assertColor(pixel, MAP_PALETTES[themeName].street);
  });
}

test("crowded labels do not overlap", () => {
  const { left, top } = getTileRectangle(NYHAVN_TILE);
  const stations = Array.from({ length: 40 }, (_, index) =>
    buildFeature({ name: `Station ${index}` }, [{ x: left + index * 9, y: top + (index % 5) * 7 }])
  );

  const labels = placeLabels({ ...EMPTY_LAYERS, stations }, 16).filter((label) => label.dot);

  const overlappingLabels = labels.filter((label) =>
    labels.some((other) => other !== label && doRectanglesOverlap(label.rectangle, other.rectangle))
  );
  assert.ok(labels.length > 1);
  assert.deepEqual(overlappingLabels, []);
});

test("a label across a tile's edge is drawn on both tiles", () => {
  const { left, top } = getTileRectangle(NYHAVN_TILE);
  const place = buildFeature({ name: "Kongens Nytorv", class: "square" }, [
    { x: left, y: top + 100 }
  ]);
  const labels = placeLabels({ ...EMPTY_LAYERS, places: [place] }, 16);
  const hasText = (column, pixelX) =>
    drawTile({
      tile: { ...NYHAVN_TILE, column },
      layers: EMPTY_LAYERS,
      labels,
      palette: MAP_PALETTES.light
    })
      .getContext("2d")
      .getImageData(pixelX, 190, 24, 20)
      .data.some((channel) => channel < 128);

  assert.deepEqual([hasText(17529, 1000), hasText(17530, 0)], [true, true]);
});

test("a street that is shorter than its name gets no label", () => {
  const { left, top } = getTileRectangle(NYHAVN_TILE);
  const buildStreet = (name, y, length) =>
    buildFeature({ name, class: "minor" }, [
      { x: left, y },
      { x: left + length, y }
    ]);
  const roads = [
    buildStreet("Lille Strandstræde", top, 40),
    buildStreet("Store Strandstræde", top + 99, 200)
  ];

  const texts = placeLabels({ ...EMPTY_LAYERS, roads }, 16).map((label) => label.text);

  assert.deepEqual(
    texts.filter((text) => text.endsWith("stræde")),
    ["Store Strandstræde"]
  );
});

test("a layer with an unsupported geometry is refused by name", async (t) => {
  const directory = await mkdtemp(join(tmpdir(), "map-layers-"));
  t.after(() => rm(directory, { recursive: true }));
  const features = [{ properties: {}, geometry: { type: "GeometryCollection" } }];
  await writeFile(join(directory, "parks.geojson"), JSON.stringify({ features }));

  await assert.rejects(readLayers(directory), /parks\.geojson .* GeometryCollection/);
});

function buildFeature(properties, line) {
  return { ...properties, lines: [line], rectangle: getBoundingRectangle(line) };
}

function listImagePaths(source) {
  return source.match(/[\w/.-]+\.webp/g);
}

async function readCommittedPixel(themeName, position) {
  const image = await loadImage(
    join(TILE_DIRECTORY, themeName, `${formatTileKey(NYHAVN_TILE)}.webp`)
  );
  const context = createCanvas(image.width, image.height).getContext("2d");
  context.drawImage(image, 0, 0);
  const { x, y } = projectPosition(position);
  const { left, top } = getTileRectangle(NYHAVN_TILE);
  return context.getImageData((x - left) * 2, (y - top) * 2, 1, 1).data;
}

function assertColor(pixel, expectedColor) {
  const expectedChannels = expectedColor.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  const errors = expectedChannels.map((channel, index) => Math.abs(channel - pixel[index]));
  assert.ok(Math.max(...errors) <= MAX_COMPRESSION_ERROR, `pixel ${pixel} is not ${expectedColor}`);
}
