import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations.js";

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Returns the Copenhagen wall clock at `instant`. Weekday 0 is Sunday. */
export function getCopenhagenTime(instant) {
  const wallClock = new Date(instant.getTime() + getUtcOffsetMs(instant));
  return {
    date: wallClock.toISOString().slice(0, 10),
    weekday: wallClock.getUTCDay(),
    minuteOfDay: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes()
  };
}

export function getCopenhagenDate(now) {
  return getCopenhagenTime(now).date;
}

/**
 * Returns the instant at which Copenhagen clocks show `minuteOfDay` on `date` (YYYY-MM-DD).
 * A time that occurs twice gives its first occurrence; a skipped time moves one hour forward.
 */
export function getCopenhagenInstant(date, minuteOfDay = 0) {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  return new Date(wallClockMs - getUtcOffsetMs(new Date(wallClockMs - 2 * HOUR_MS)));
}

export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getCalendarDayDifference(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function isCalendarDate(text) {
  if (!/^(19|2\d)\d\d-\d\d-\d\d$/.test(text) || Number.isNaN(Date.parse(text))) return false;
  return addCalendarDays(text, 0) === text;
}

// EU summer time runs between the last Sundays of March and October, changing at 01:00 UTC.
// The rule is computed because Hermes has no reliable Intl time zone support.
function getUtcOffsetMs(instant) {
  const year = instant.getUTCFullYear();
  const isSummerTime =
    instant.getTime() >= getTransitionMs(year, MARCH_INDEX) &&
    instant.getTime() < getTransitionMs(year, OCTOBER_INDEX);
  return isSummerTime ? 2 * HOUR_MS : HOUR_MS;
}

function getTransitionMs(year, monthIndex) {
  const lastDayMs = Date.UTC(year, monthIndex, 31, 1);
  return lastDayMs - new Date(lastDayMs).getUTCDay() * DAY_MS;
}
