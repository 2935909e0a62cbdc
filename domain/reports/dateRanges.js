import {
  addCalendarDays,
  getCalendarDayDifference,
  getCopenhagenInstant
} from "../time/copenhagenTime.js";

// A range is `{ fromDate, toDate }`: Copenhagen dates as YYYY-MM-DD, both included.

export function getDayCount({ fromDate, toDate }) {
  return getCalendarDayDifference(fromDate, toDate) + 1;
}

export function isDateInRange(date, { fromDate, toDate }) {
  return date >= fromDate && date <= toDate;
}

/** Returns the instants that bound `range`; `startsAt` is included and `endsAt` is not. */
export function getRangeInstants({ fromDate, toDate }) {
  return {
    startsAt: getCopenhagenInstant(fromDate),
    endsAt: getCopenhagenInstant(addCalendarDays(toDate, 1))
  };
}

export function getLastDaysRange(today, dayCount) {
  return { fromDate: addCalendarDays(today, 1 - dayCount), toDate: today };
}

export function getMonthToDateRange(today) {
  return { fromDate: `${today.slice(0, 7)}-01`, toDate: today };
}

export function getPreviousMonthRange(today) {
  return getMonthToDateRange(addCalendarDays(getMonthToDateRange(today).fromDate, -1));
}

export function getYearToDateRange(today) {
  return { fromDate: `${today.slice(0, 4)}-01-01`, toDate: today };
}

export function getPreviousYearRange(today) {
  return getYearToDateRange(addCalendarDays(getYearToDateRange(today).fromDate, -1));
}
