export * from "./searchText.js";
