// Sizes are in screen points. Colours are keys of MAP_PALETTES.

const MAIN_ROADS = ["motorway", "trunk", "primary", "secondary"];
const MAIN_ROAD_WIDTHS = { 11: 1.2, 12: 1.9, 13: 3, 14: 5, 15: 8, 16: 13 };
const THROUGH_ROAD_WIDTHS = { 11: 0.7, 12: 1.2, 13: 2.1, 14: 3.6, 15: 6.4, 16: 11 };

/**
 * In drawing order. A rule with `widths` strokes lines at the zoom levels that it lists, and any
 * other rule fills polygons from `minZoom`. Without `classes` it takes the whole layer.
 * `minSizes` leaves out smaller features, which cost bytes and read as noise.
 */
export const GEOMETRY_RULES = [
  { layer: "parks", classes: ["nature_reserve", "allotments", "wetland"], color: "meadow" },
  { layer: "parks", classes: ["park", "grass", "cemetery"], color: "park" },
  { layer: "parks", classes: ["wood", "pitch"], color: "wood", minZoom: 13 },
  { layer: "parks", classes: ["wood"], color: "wood" },
  { layer: "parks", classes: ["sand"], color: "sand" },
  { layer: "water", color: "water" },
  { layer: "paths", classes: ["pier"], color: "land", widths: { 15: 1.5, 16: 3 } },
  { layer: "buildings", color: "building", minZoom: 12, minSizes: { 14: 3.5, 15: 4, 16: 5 } },
  {
    layer: "paths",
    classes: ["path", "cycleway", "track"],
    color: "street",
    widths: { 14: 0.6, 15: 1, 16: 1.6 }
  },
  { layer: "paths", classes: ["service"], color: "street", widths: { 16: 2.4 } },
  {
    layer: "rail",
    color: "rail",
    widths: { 11: 0.4, 12: 0.5, 13: 0.6, 14: 0.7, 15: 0.9, 16: 1.2 }
  },
  { layer: "roads", classes: ["service"], color: "street", widths: { 14: 0.9, 15: 1.8, 16: 3.4 } },
  {
    layer: "roads",
    classes: MAIN_ROADS,
    color: "mainStreetEdge",
    widths: addEdges(MAIN_ROAD_WIDTHS)
  },
  {
    layer: "roads",
    classes: ["tertiary"],
    color: "mainStreetEdge",
    widths: addEdges(THROUGH_ROAD_WIDTHS)
  },
  {
    layer: "roads",
    classes: ["minor", "pedestrian"],
    color: "street",
    widths: { 12: 0.5, 13: 1, 14: 1.9, 15: 3.8, 16: 7.5 }
  },
  { layer: "roads", classes: ["tertiary"], color: "mainStreet", widths: THROUGH_ROAD_WIDTHS },
  { layer: "roads", classes: MAIN_ROADS, color: "mainStreet", widths: MAIN_ROAD_WIDTHS }
];

/** A kind of label appears at the zoom levels that its `sizes` list. */
export const LABEL_STYLES = {
  district: {
    font: "heading",
    color: "districtLabel",
    sizes: { 11: 10.5, 12: 12.5, 13: 14, 14: 15 }
  },
  suburb: { font: "bold", color: "label", sizes: { 11: 9.5, 12: 10.5, 13: 12, 14: 13, 15: 14 } },
  quarter: { font: "bold", color: "label", sizes: { 14: 12, 15: 13, 16: 14 } },
  station: { font: "medium", color: "label", sizes: { 13: 10, 14: 11, 15: 11.5, 16: 12.5 } },
  sea: {
    font: "italic",
    color: "waterLabel",
    haloColor: "water",
    sizes: { 11: 11, 12: 13, 13: 14, 14: 15 }
  },
  lake: {
    font: "italic",
    color: "waterLabel",
    haloColor: "water",
    sizes: { 13: 10, 14: 10.5, 15: 11.5, 16: 12.5 }
  },
  park: {
    font: "italic",
    color: "parkLabel",
    haloColor: "park",
    sizes: { 13: 10, 14: 10.5, 15: 11.5, 16: 12.5 }
  },
  mainStreet: {
    font: "medium",
    color: "label",
    haloColor: "mainStreet",
    sizes: { 14: 9.5, 15: 10.5, 16: 11.5 }
  },
  street: { font: "medium", color: "label", sizes: { 15: 9.5, 16: 10.5 } }
};

export const STATION_RADIUS = 3;

/** Names that members use and the geodata lacks. They take precedence over its labels. */
export const ADDITIONAL_LABELS = [
  { kind: "district", text: "Indre By", lat: 55.6808, lng: 12.5765 },
  { kind: "district", text: "Amager", lat: 55.6545, lng: 12.6125 },
  { kind: "district", text: "Islands Brygge", lat: 55.6615, lng: 12.5765 },
  { kind: "district", text: "Nordhavn", lat: 55.7155, lng: 12.6 },
  { kind: "district", text: "Nordvest", lat: 55.7065, lng: 12.525 },
  { kind: "district", text: "Sydhavn", lat: 55.6485, lng: 12.535 },
  { kind: "district", text: "Ørestad", lat: 55.6335, lng: 12.578 },
  { kind: "quarter", text: "Refshaleøen", lat: 55.6925, lng: 12.615 },
  { kind: "quarter", text: "Holmen", lat: 55.6818, lng: 12.6045 },
  { kind: "sea", text: "Øresund", lat: 55.668, lng: 12.664 }
];

function addEdges(widths) {
  return Object.fromEntries(
    Object.entries(widths).map(([zoom, width]) => [zoom, width + Math.min(width / 2, 1.4)])
  );
}
