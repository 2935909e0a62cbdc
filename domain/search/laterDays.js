import {
  addCalendarDays,
  getCopenhagenDate,
  getCopenhagenInstant
} from "../time/copenhagenTime.js";

const DAY_COUNT = 7;
const DAY_START_HOUR = 6;

/**
 * Returns the choices of the Later filter: seven `{ date, instants }`, with each whole hour after
 * `now`. A day runs from 06:00 to 05:00, so the hours after midnight follow that day's evening.
 */
export function listLaterDays(now) {
  const today = getCopenhagenDate(now);
  return Array.from({ length: DAY_COUNT + 2 }, (_, index) => addCalendarDays(today, index - 1))
    .map((date) => ({ date, instants: listHours(date).filter((instant) => instant > now) }))
    .filter(({ instants }) => instants.length > 0)
    .slice(0, DAY_COUNT);
}

// The set drops the hour that summer time skips, which resolves to the same instant as the next.
function listHours(date) {
  const epochMsValues = Array.from({ length: 24 }, (_, index) =>
    getCopenhagenInstant(date, (DAY_START_HOUR + index) * 60).getTime()
  );
  return [...new Set(epochMsValues)].map((epochMs) => new Date(epochMs));
}
