export * from "./venueLists.js";
