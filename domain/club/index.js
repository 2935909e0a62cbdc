export * from "./clubSchemas.js";
