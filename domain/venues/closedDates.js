import { addCalendarDays, getCalendarDayDifference } from "../time/copenhagenTime.js";
import { getScheduleClock } from "../schedules/scheduleClock.js";

const NIGHT_END_TIME = "06:00";

/**
 * Returns the date that "tonight" means at `now`: yesterday before 06:00 or while one of
 * yesterday's overnight windows in `offers` still runs, and otherwise today.
 */
export function getNightDate(offers, now) {
  const { time, today, yesterday } = getScheduleClock(now);
  const isOvernightWindowRunning = listWindows(offers, yesterday.weekday).some(
    ({ startTime, endTime }) => endTime < startTime && time < endTime
  );
  return time < NIGHT_END_TIME || isOvernightWindowRunning ? yesterday.date : today.date;
}

/**
 * Returns whether a window that starts after midnight runs in what is left of tonight. Closing the
 * night's date does not stop it, because it belongs to the next date.
 */
export function hasWindowAfterMidnight(offers, now) {
  const { time, today, getDay } = getScheduleClock(now);
  if (getNightDate(offers, now) === today.date) {
    return listWindows(offers, getDay(1).weekday).some(
      ({ startTime, endTime }) => startTime < endTime && endTime <= NIGHT_END_TIME
    );
  }
  return listWindows(offers, today.weekday).some(
    ({ startTime, endTime }) =>
      startTime < NIGHT_END_TIME && (time < endTime || endTime < startTime)
  );
}

/** Returns `closedDates`, sorted, with each date from `fromDate` to `toDate` added or removed. */
export function applyClosedRange(closedDates, { fromDate, toDate, isClosed }) {
  const otherDates = closedDates.filter((date) => date < fromDate || date > toDate);
  if (!isClosed) return otherDates;

  const length = getCalendarDayDifference(fromDate, toDate) + 1;
  const rangeDates = Array.from({ length }, (_, index) => addCalendarDays(fromDate, index));
  return [...otherDates, ...rangeDates].sort();
}

/** Groups the sorted `closedDates` from `firstDate` on into `{ fromDate, toDate }` ranges. */
export function getClosedRanges(closedDates, firstDate) {
  const ranges = [];
  for (const date of closedDates.filter((closedDate) => closedDate >= firstDate)) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && addCalendarDays(lastRange.toDate, 1) === date) lastRange.toDate = date;
    else ranges.push({ fromDate: date, toDate: date });
  }
  return ranges;
}

function listWindows(offers, weekday) {
  return offers
    .flatMap((offer) => offer.schedules)
    .filter((schedule) => schedule.weekday === weekday);
}
