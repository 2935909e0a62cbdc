export * from "./friendshipLimits.js";
export * from "./friendshipSchemas.js";
export * from "./memberSearchTokens.js";
