import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { projectPosition } from "@fyraften/domain";
import { getBoundingRectangle } from "./geometry.js";

export const LAYER_NAMES = [
  "parks",
  "water",
  "buildings",
  "paths",
  "rail",
  "roads",
  "stations",
  "places"
];
// How many array levels of `coordinates` to remove, to get a list of lines or rings.
const FLATTEN_DEPTHS = {
  Point: -1,
  LineString: 0,
  MultiLineString: 1,
  Polygon: 1,
  MultiPolygon: 2
};

/**
 * Reads `<layer name>.geojson` for each layer. A feature becomes its properties plus `lines` (lists
 * of world points: a polygon's rings, a road's parts, or one point) and their `rectangle`.
 */
export async function readLayers(directory) {
  const layers = {};
  for (const layerName of LAYER_NAMES) {
    const { features } = JSON.parse(
      await readFile(join(directory, `${layerName}.geojson`), "utf8")
    );
    layers[layerName] = features.map((feature) => projectFeature(feature, layerName));
  }
  return layers;
}

function projectFeature({ properties, geometry }, layerName) {
  const depth = FLATTEN_DEPTHS[geometry?.type];
  if (depth === undefined)
    throw new Error(`${layerName}.geojson has the unsupported geometry type ${geometry?.type}`);

  const lines = [[geometry.coordinates]]
    .flat(depth + 1)
    .map((line) => line.map(([lng, lat]) => projectPosition({ lat, lng })));
  return { ...properties, lines, rectangle: getBoundingRectangle(lines.flat()) };
}
