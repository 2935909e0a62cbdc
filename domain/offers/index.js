export * from "./offerSchemas.js";
export * from "./parseAmounts.js";
export * from "./parseTimeOfDay.js";
export * from "./scheduleEdits.js";
export * from "./scheduleSchemas.js";
export * from "./windowErrors.js";
