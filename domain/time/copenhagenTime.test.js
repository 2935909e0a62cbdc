import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  formatCopenhagenDateTime,
  formatCopenhagenTimeWithSeconds,
  getCopenhagenDate,
  getCopenhagenInstant,
  getCopenhagenTime,
  isCalendarDate
} from "../index.js";

process.env.TZ = "America/New_York";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
const intlFormat = new Intl.DateTimeFormat("sv-SE", {
  timeZone: "Europe/Copenhagen",
  dateStyle: "short",
  timeStyle: "medium"
});
const instants = fc.date({
  min: new Date("2000-01-01"),
  max: new Date("2090-01-01"),
  noInvalidDate: true
});

function formatWallClock(instant) {
  return `${getCopenhagenDate(instant)} ${formatCopenhagenTimeWithSeconds(instant)}`;
}

test("the wall clock equals Intl's at any instant", () => {
  fc.assert(
    fc.property(instants, (instant) => {
      assert.equal(formatWallClock(instant), intlFormat.format(instant));
    }),
    PROPERTY_OPTIONS
  );
});

test("the wall clock equals Intl's on both sides of each summer time change", () => {
  const boundaries = [
    "2027-03-28T00:59:59Z",
    "2027-03-28T01:00Z",
    "2027-10-31T00:59:59Z",
    "2027-10-31T01:00Z"
  ].map((text) => new Date(text));

  assert.deepEqual(boundaries.map(formatWallClock), boundaries.map(intlFormat.format));
});

test("a wall-clock time converts to an instant that shows the same time", () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const { date, minuteOfDay } = getCopenhagenTime(instant);
      const converted = getCopenhagenTime(getCopenhagenInstant(date, minuteOfDay));
      assert.deepEqual([converted.date, converted.minuteOfDay], [date, minuteOfDay]);
    }),
    PROPERTY_OPTIONS
  );
});

test("01:30 on the night that summer time starts is still winter time", () => {
  assert.deepEqual(getCopenhagenInstant("2027-03-28", 90), new Date("2027-03-28T00:30Z"));
});

test("03:00 on the night that summer time starts is summer time", () => {
  assert.deepEqual(getCopenhagenInstant("2027-03-28", 180), new Date("2027-03-28T01:00Z"));
});

test("a phone set to New York shows Copenhagen time", () => {
  assert.equal(
    formatCopenhagenDateTime(new Date("2027-01-15T23:30Z")),
    "Saturday 16 January at 00:30"
  );
});

test("30 February is not a calendar date", () => {
  assert.equal(isCalendarDate("2027-02-30"), false);
});
