import assert from "node:assert/strict";
import { test } from "node:test";
import { getLastDaysRange, getPreviousMonthRange, getRangeInstants } from "./dateRanges.js";

test("the last 7 days include today", () => {
  assert.deepEqual(getLastDaysRange("2027-01-03", 7), {
    fromDate: "2026-12-28",
    toDate: "2027-01-03"
  });
});

test("last month in January is December of the year before", () => {
  assert.deepEqual(getPreviousMonthRange("2027-01-15"), {
    fromDate: "2026-12-01",
    toDate: "2026-12-31"
  });
});

test("the day on which summer time ends lasts 25 hours", () => {
  assert.deepEqual(getRangeInstants({ fromDate: "2027-10-31", toDate: "2027-10-31" }), {
    startsAt: new Date("2027-10-30T22:00Z"),
    endsAt: new Date("2027-10-31T23:00Z")
  });
});
