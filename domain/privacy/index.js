export * from "./legalPages.js";
export * from "./privacySchemas.js";
