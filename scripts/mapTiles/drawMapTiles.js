import { mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { formatTileKey, listBundledTiles, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from "@fyraften/domain";
import { MAP_PALETTES } from "../../mobile/src/theme/mapPalettes.js";
import { drawTile } from "./drawTile.js";
import { formatTileSources } from "./formatTileSources.js";
import { placeLabels } from "./placeLabels.js";
import { readLayers } from "./readLayers.js";

const USAGE =
  "Usage: node scripts/mapTiles/drawMapTiles.js <directory> [--output-directory <path>]";
const DEFAULT_OUTPUT_DIRECTORY = fileURLToPath(new URL("../../mobile/assets/map", import.meta.url));
const WEBP_QUALITY = 66;

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { "output-directory": { type: "string", default: DEFAULT_OUTPUT_DIRECTORY } }
});
if (positionals.length !== 1) {
  console.error(USAGE);
  process.exit(1);
}
await drawMapTiles(positionals[0], values["output-directory"]);

async function drawMapTiles(layerDirectory, outputDirectory) {
  const layers = await readLayers(layerDirectory);
  const themeNames = Object.keys(MAP_PALETTES);
  for (const themeName of themeNames) {
    await rm(join(outputDirectory, themeName), { recursive: true, force: true });
    await mkdir(join(outputDirectory, themeName), { recursive: true });
  }

  const zooms = [];
  for (let zoom = MIN_MAP_ZOOM; zoom <= MAX_MAP_ZOOM; zoom++) {
    const { fileCount, byteCount } = await writeZoomLevel({ layers, zoom, outputDirectory });
    console.log(`Zoom ${zoom}: ${fileCount} files, ${(byteCount / 1e6).toFixed(2)} MB`);
    zooms.push(zoom);
  }
  await writeFile(join(outputDirectory, "tileSources.js"), formatTileSources(themeNames, zooms));
}

async function writeZoomLevel({ layers, zoom, outputDirectory }) {
  const labels = placeLabels(layers, zoom);
  const totals = { fileCount: 0, byteCount: 0 };

  async function writeTile(tile, [themeName, palette]) {
    const image = await drawTile({ tile, layers, labels, palette }).encode("webp", WEBP_QUALITY);
    await writeFile(join(outputDirectory, themeName, `${formatTileKey(tile)}.webp`), image);
    totals.fileCount += 1;
    totals.byteCount += image.length;
  }

  for (const tile of listBundledTiles(zoom)) {
    await Promise.all(Object.entries(MAP_PALETTES).map((theme) => writeTile(tile, theme)));
  }
  return totals;
}
