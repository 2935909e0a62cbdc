import { addCalendarDays } from "../time/copenhagenTime.js";
import { getDayCount } from "./dateRanges.js";

const MAX_DAY_COUNT_BY_DAY = 31;
const MAX_DAY_COUNT_BY_WEEK = 120;
const MONDAY = 1;

const IS_PERIOD_START = {
  day: () => true,
  week: (date) => new Date(date).getUTCDay() === MONDAY,
  month: (date) => date.endsWith("-01")
};

/** Adds up a venue's `dailyTotals`. A member who came on several days counts once. */
export function sumDailyTotals(dailyTotals) {
  const sumField = (field) => dailyTotals.reduce((sum, totals) => sum + totals[field], 0);
  return {
    redemptionCount: sumField("redemptionCount"),
    memberCount: new Set(dailyTotals.flatMap((totals) => totals.memberKeys)).size,
    totalSavingDkk: Number(sumField("totalSavingDkk").toFixed(2))
  };
}

/** Returns "day", "week" or "month": the shortest period that keeps a chart of `range` legible. */
export function getPeriodUnit(range) {
  const dayCount = getDayCount(range);
  if (dayCount <= MAX_DAY_COUNT_BY_DAY) return "day";
  return dayCount <= MAX_DAY_COUNT_BY_WEEK ? "week" : "month";
}

/** Returns `{ fromDate, toDate, redemptionCount }` for each period of `range`, empty ones too. */
export function countByPeriod(dailyTotals, range) {
  const countByDate = new Map(dailyTotals.map((totals) => [totals.date, totals.redemptionCount]));
  const isPeriodStart = IS_PERIOD_START[getPeriodUnit(range)];
  const periods = [];

  for (let date = range.fromDate; date <= range.toDate; date = addCalendarDays(date, 1)) {
    if (date === range.fromDate || isPeriodStart(date)) {
      periods.push({ fromDate: date, toDate: date, redemptionCount: 0 });
    }
    const period = periods.at(-1);
    period.toDate = date;
    period.redemptionCount += countByDate.get(date) ?? 0;
  }
  return periods;
}
