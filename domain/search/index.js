export * from "./laterDays.js";
export * from "./offerFilters.js";
export * from "./offerSearch.js";
export * from "./searchText.js";
