export * from "./dateRanges.js";
export * from "./rangeTotals.js";
export * from "./reportSchemas.js";
