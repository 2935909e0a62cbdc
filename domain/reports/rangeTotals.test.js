import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addCalendarDays } from "../time/copenhagenTime.js";
import { countByPeriod, sumDailyTotals } from "./rangeTotals.js";

function buildTotals(date, fields) {
  return { date, redemptionCount: 1, totalSavingDkk: 0, memberKeys: [], ...fields };
}

test("a member who came on two days counts once", () => {
  const { memberCount } = sumDailyTotals([
    buildTotals("2027-01-14", { memberKeys: ["a", "b"] }),
    buildTotals("2027-01-15", { memberKeys: ["b", "c"] })
  ]);

  assert.equal(memberCount, 3);
});

test("savings add up to whole øre", () => {
  const { totalSavingDkk } = sumDailyTotals([
    buildTotals("2027-01-14", { totalSavingDkk: 0.1 }),
    buildTotals("2027-01-15", { totalSavingDkk: 0.2 })
  ]);

  assert.equal(totalSavingDkk, 0.3);
});

test("a day without redemptions has a period of 0", () => {
  const range = { fromDate: "2027-01-13", toDate: "2027-01-15" };

  const periods = countByPeriod([buildTotals("2027-01-14", { redemptionCount: 4 })], range);

  assert.deepEqual(
    periods.map((period) => period.redemptionCount),
    [0, 4, 0]
  );
});

test("a quarter is counted by weeks that start on Monday", () => {
  const [, secondWeek] = countByPeriod([], { fromDate: "2027-01-01", toDate: "2027-03-31" });

  assert.deepEqual([secondWeek.fromDate, secondWeek.toDate], ["2027-01-04", "2027-01-10"]);
});

test("a year is counted by its 12 months", () => {
  assert.equal(countByPeriod([], { fromDate: "2028-01-01", toDate: "2028-12-31" }).length, 12);
});

test("the periods of any range add up to its total", () => {
  fc.assert(
    fc.property(fc.nat(800), fc.integer({ min: 1, max: 366 }), (startOffset, dayCount) => {
      const dates = Array.from({ length: dayCount }, (_, index) =>
        addCalendarDays("2026-01-01", startOffset + index)
      );
      const dailyTotals = dates.map((date) => buildTotals(date));

      const periods = countByPeriod(dailyTotals, { fromDate: dates[0], toDate: dates.at(-1) });

      assert.equal(
        periods.reduce((sum, period) => sum + period.redemptionCount, 0),
        dayCount
      );
    }),
    { seed: 366 }
  );
});
