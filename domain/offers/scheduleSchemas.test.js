import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import * as v from "valibot";
import { formatMinuteOfDay } from "../time/timeFormats.js";
import { schedulesSchema } from "./scheduleSchemas.js";

const [SUNDAY, FRIDAY, SATURDAY] = [0, 5, 6];

function buildWindow(weekday, startTime, endTime) {
  return { weekday, startTime, endTime };
}

function getErrorMessage(...schedules) {
  return v.safeParse(schedulesSchema, schedules).issues?.[0].message;
}

test("times are stored as HH:mm however they were typed", () => {
  const schedules = v.parse(schedulesSchema, [buildWindow(FRIDAY, "22.00", "2")]);

  assert.deepEqual(schedules, [buildWindow(FRIDAY, "22:00", "02:00")]);
});

test("a window that starts and ends at the same time is refused", () => {
  assert.match(getErrorMessage(buildWindow(FRIDAY, "22:00", "2200")), /Friday starts and ends/);
});

test("a window cannot start at 24:00", () => {
  assert.match(getErrorMessage(buildWindow(FRIDAY, "24:00", "02:00")), /Start at 00:00/);
});

test("a weekday outside 0 to 6 is refused", () => {
  assert.equal(getErrorMessage(buildWindow(7, "17:00", "22:00")), "Choose a day of the week.");
});

test("two windows that overlap on one day are refused, and both are named", () => {
  assert.equal(
    getErrorMessage(buildWindow(FRIDAY, "17:00", "22:00"), buildWindow(FRIDAY, "21:00", "23:00")),
    "Friday 17:00–22:00 overlaps Friday 21:00–23:00."
  );
});

test("an overnight window may not run into the next day's window", () => {
  assert.match(
    getErrorMessage(buildWindow(FRIDAY, "22:00", "02:00"), buildWindow(SATURDAY, "01:59", "04:00")),
    /overlaps/
  );
});

test("Saturday night may not run into Sunday's window", () => {
  assert.match(
    getErrorMessage(buildWindow(SUNDAY, "00:00", "24:00"), buildWindow(SATURDAY, "22:00", "02:00")),
    /overlaps/
  );
});

test("windows that touch at midnight are accepted", () => {
  assert.equal(
    getErrorMessage(buildWindow(FRIDAY, "18:00", "00:00"), buildWindow(SATURDAY, "00:00", "03:00")),
    undefined
  );
});

test("a schedule is accepted exactly when no hour of the week is covered twice", () => {
  const hourWindowArbitrary = fc.record({
    weekday: fc.constantFrom(0, 1, 5, 6),
    startHour: fc.integer({ min: 0, max: 23 }),
    hourCount: fc.integer({ min: 1, max: 23 })
  });
  fc.assert(
    fc.property(fc.array(hourWindowArbitrary, { maxLength: 4 }), (hourWindows) => {
      const coveredHours = hourWindows.flatMap(({ weekday, startHour, hourCount }) =>
        Array.from({ length: hourCount }, (_, index) => (weekday * 24 + startHour + index) % 168)
      );
      const schedules = hourWindows.map(({ weekday, startHour, hourCount }) =>
        buildWindow(
          weekday,
          formatMinuteOfDay(startHour * 60),
          formatMinuteOfDay((startHour + hourCount) * 60)
        )
      );

      const isAccepted = v.safeParse(schedulesSchema, schedules).success;

      assert.equal(isAccepted, new Set(coveredHours).size === coveredHours.length);
    }),
    { seed: 168, numRuns: 3000 }
  );
});
