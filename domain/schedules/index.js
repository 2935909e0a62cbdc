export * from "./findNextClosure.js";
export * from "./offerAvailability.js";
export * from "./offerSavings.js";
export * from "./offerStatus.js";
export * from "./offerStatusFormats.js";
export * from "./scheduleWindows.js";
export * from "./weeklyChart.js";
