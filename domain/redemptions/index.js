export * from "./pinLockout.js";
export * from "./redemptionReference.js";
export * from "./redemptionSchemas.js";
