import assert from "node:assert/strict";
import { test } from "node:test";
import { getWeeklyChartRows } from "../index.js";
import { buildDailyOffer, buildOffer } from "../tests/offerBuilders.js";

const SATURDAY_AT_MIDNIGHT = new Date("2027-01-16T00:00+01:00");

function getRows({ schedules }) {
  return getWeeklyChartRows(schedules, SATURDAY_AT_MIDNIGHT);
}

function getBars(offer, weekday) {
  return getRows(offer).find((row) => row.weekday === weekday).bars;
}

test("the rows start on Monday", () => {
  assert.deepEqual(
    getRows(buildOffer()).map((row) => row.weekday),
    [1, 2, 3, 4, 5, 6, 0]
  );
});

test("two windows that touch at midnight are one bar on the evening's row", () => {
  const offer = buildOffer([5, "18:00", "00:00"], [6, "00:00", "03:00"]);

  assert.deepEqual(getBars(offer, 5), [{ startFraction: 0.5, endFraction: 0.875 }]);
});

test("a window that crosses Sunday 06:00 is split between Saturday's and Sunday's rows", () => {
  const offer = buildOffer([0, "03:00", "09:00"]);

  assert.deepEqual(getBars(offer, 6), [{ startFraction: 0.875, endFraction: 1 }]);
  assert.deepEqual(getBars(offer, 0), [{ startFraction: 0, endFraction: 0.125 }]);
});

test("an offer that never stops fills every row", () => {
  const bars = getRows(buildDailyOffer("00:00", "24:00")).map((row) => row.bars);

  assert.deepEqual(bars, Array(7).fill([{ startFraction: 0, endFraction: 1 }]));
});

test("Saturday at midnight is marked on Friday's row", () => {
  assert.deepEqual(
    getRows(buildOffer()).map((row) => row.nowFraction),
    [null, null, null, null, 0.75, null, null]
  );
});
