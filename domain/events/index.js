export * from "./eventFormats.js";
export * from "./eventRules.js";
export * from "./eventSchemas.js";
