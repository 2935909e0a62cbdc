export * from "./jobRoles.js";
export * from "./memberNumber.js";
export * from "./memberSchemas.js";
