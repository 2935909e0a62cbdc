export * from "./emailCodes.js";
