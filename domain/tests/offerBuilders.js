import fc from "fast-check";
import { formatMinuteOfDay } from "../index.js";

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const QUARTER_HOUR_MS = 15 * 60 * 1000;
const YEAR_START_MS = Date.parse("2027-01-01T00:00Z");

const timeArbitrary = fc.integer({ min: 0, max: 95 }).map((index) => formatMinuteOfDay(index * 15));

// Times and instants lie on one quarter-hour grid, so that they often meet at a boundary.
export const instantArbitrary = fc
  .integer({ min: 0, max: 365 * 96 })
  .map((index) => new Date(YEAR_START_MS + index * QUARTER_HOUR_MS));

export const schedulesArbitrary = fc.array(
  fc
    .record({
      weekday: fc.integer({ min: 0, max: 6 }),
      startTime: timeArbitrary,
      endTime: fc.oneof({ weight: 9, arbitrary: timeArbitrary }, fc.constant("24:00"))
    })
    .filter(({ startTime, endTime }) => startTime !== endTime),
  { maxLength: 8, size: "max" }
);

/** Returns a published offer. Each window is `[weekday, startTime, endTime]`. */
export function buildOffer(...windows) {
  return {
    title: "Late shift cocktails",
    status: "published",
    schedules: windows.map(([weekday, startTime, endTime]) => ({ weekday, startTime, endTime }))
  };
}

export function buildDailyOffer(startTime, endTime) {
  return buildOffer(...[0, 1, 2, 3, 4, 5, 6].map((weekday) => [weekday, startTime, endTime]));
}

export function buildVenue(fields) {
  return {
    id: "lanterne",
    name: "Bar Lanterne",
    kind: "bar",
    address: "Stormgade 14",
    neighbourhood: "Indre By",
    cuisines: ["Cocktails"],
    active: true,
    offers: [buildDailyOffer("00:00", "24:00")],
    ...fields
  };
}
