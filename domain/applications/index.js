export * from "./applicationSchemas.js";
