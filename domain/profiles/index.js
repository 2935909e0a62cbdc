export * from "./profileSchemas.js";
