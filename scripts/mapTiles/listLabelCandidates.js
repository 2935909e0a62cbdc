import { getMapResolution, NEIGHBOURHOODS, projectPosition } from "@fyraften/domain";
import {
  findInteriorPoint,
  getSegmentDistance,
  interpolatePoint,
  joinLines,
  resampleLine
} from "./geometry.js";
import { formatFont, measureTextWidth } from "./labelFonts.js";
import { ADDITIONAL_LABELS, LABEL_STYLES } from "./mapStyle.js";

const SMALL_STREETS = ["minor", "pedestrian"];
const STATION_LABEL_OFFSET = 12;
const STREET_SAMPLE_SPACING = 6;
const MAX_STREET_DEVIATION = 2;
const JOIN_TOLERANCE = 3;
// The least distance from an area's label to the area's edge, as a fraction of the label's width.
const MIN_AREA_CLEARANCE = 0.24;

/**
 * Returns every label that `zoom` could show, most important first, as `{ text, style, font, size,
 * width, x, y, angle, dot? }` in screen points at that zoom. One name can have many candidates.
 */
export function listLabelCandidates(layers, zoom) {
  const resolution = getMapResolution(zoom);
  const scalePoint = ({ x, y }) => ({ x: x / resolution, y: y / resolution });

  function listCandidates(kind, features, listPlacements) {
    const style = LABEL_STYLES[kind];
    const size = style.sizes[zoom];
    if (!size) return [];
    const font = formatFont(style.font, size);
    const namedFeatures = features.filter((feature) => /^\p{Lu}/u.test(feature.name ?? ""));

    return [...groupLinesByName(namedFeatures)].flatMap(([text, lines]) => {
      const width = measureTextWidth(text, font);
      const scaledLines = lines.map((line) => line.map(scalePoint));
      return listPlacements(scaledLines, width).map((placement) => ({
        ...{ text, style, font, size, width, angle: 0 },
        ...placement
      }));
    });
  }

  const suburbs = selectByClass(layers.places, ["suburb", "village"]);
  const districts = suburbs.filter((place) => NEIGHBOURHOODS.includes(place.name));
  const quarters = selectByClass(layers.places, ["quarter", "neighbourhood", "square"]);
  const streets = layers.roads.filter((road) => road.structure !== "tunnel");
  const mainStreets = selectByClass(streets, ["trunk", "primary", "secondary", "tertiary"]);
  const compareClearance = (first, second) => second.clearance - first.clearance;
  const compareStreetLength = (first, second) => second.streetLength - first.streetLength;

  return [
    ...listCandidates("sea", listAdditionalPlaces("sea"), placeAtPoint),
    ...listCandidates(
      "district",
      [...listAdditionalPlaces("district"), ...districts],
      placeAtPoint
    ),
    ...listCandidates("station", layers.stations, placeBesideDot),
    ...listCandidates("suburb", suburbs, placeAtPoint),
    ...listCandidates("quarter", [...listAdditionalPlaces("quarter"), ...quarters], placeAtPoint),
    ...listCandidates("lake", layers.water, placeInsideArea).sort(compareClearance),
    ...listCandidates("park", layers.parks, placeInsideArea).sort(compareClearance),
    ...listCandidates("mainStreet", mainStreets, placeAlongStreet).sort(compareStreetLength),
    ...listCandidates("street", selectByClass(streets, SMALL_STREETS), placeAlongStreet).sort(
      compareStreetLength
    )
  ];
}

function selectByClass(features, classes) {
  return features.filter((feature) => classes.includes(feature.class));
}

function listAdditionalPlaces(kind) {
  return ADDITIONAL_LABELS.filter((label) => label.kind === kind).map((label) => ({
    name: label.text,
    lines: [[projectPosition(label)]]
  }));
}

function groupLinesByName(features) {
  const linesByName = new Map();
  for (const { name, lines } of features)
    linesByName.set(name, [...(linesByName.get(name) ?? []), ...lines]);
  return linesByName;
}

function placeAtPoint(lines) {
  return lines.flat();
}

function placeBesideDot(lines) {
  return lines
    .flat()
    .flatMap((dot) =>
      [-1, 1].map((side) => ({ x: dot.x, y: dot.y + side * STATION_LABEL_OFFSET, dot }))
    );
}

function placeInsideArea(rings, width) {
  return rings
    .map(findInteriorPoint)
    .filter(({ clearance }) => clearance >= width * MIN_AREA_CLEARANCE);
}

// Returns each nearly straight stretch that is as long as the label, from the street's middle out.
function placeAlongStreet(lines, width) {
  const stepCount = Math.ceil(width / STREET_SAMPLE_SPACING);

  return joinLines(lines, JOIN_TOLERANCE).flatMap((line) => {
    const samples = resampleLine(line, STREET_SAMPLE_SPACING);
    const middleIndex = (samples.length - stepCount) / 2;
    return [...samples.keys()]
      .filter((index) => index + stepCount < samples.length)
      .sort((first, second) => Math.abs(first - middleIndex) - Math.abs(second - middleIndex))
      .map((index) => samples.slice(index, index + stepCount + 1))
      .filter(isStraight)
      .map((stretch) => ({ ...getStretchPlacement(stretch), streetLength: samples.length }));
  });
}

function isStraight(stretch) {
  return stretch.every(
    (point) => getSegmentDistance(point, stretch[0], stretch.at(-1)) <= MAX_STREET_DEVIATION
  );
}

function getStretchPlacement(stretch) {
  const [start, end] = [stretch[0], stretch.at(-1)];
  // atan stays within a quarter turn of the horizontal, so no label is upside down.
  return {
    ...interpolatePoint(start, end, 0.5),
    angle: Math.atan((end.y - start.y) / (end.x - start.x))
  };
}
