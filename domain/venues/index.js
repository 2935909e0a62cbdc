export * from "./closedDates.js";
export * from "./menuUrl.js";
export * from "./pinSchemas.js";
export * from "./venueLimits.js";
export * from "./venueLists.js";
export * from "./venueSchemas.js";
