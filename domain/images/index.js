export * from "./getPhotoGeometry.js";
export * from "./imageLimits.js";
export * from "./imageSchemas.js";
export * from "./imageUrls.js";
