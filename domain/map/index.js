export * from "./cityBounds.js";
export * from "./distances.js";
export * from "./parseCoordinates.js";
export * from "./projection.js";
export * from "./tileGrid.js";
