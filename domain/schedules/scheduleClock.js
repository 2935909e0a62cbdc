import { addCalendarDays, getCopenhagenTime } from "../time/copenhagenTime.js";
import { formatMinuteOfDay } from "../time/timeFormats.js";

let lastClock = null;

/**
 * Returns the Copenhagen wall clock at `now`: `time` as HH:mm, `minuteOfDay`, and
 * `getDay(dayOffset)`, the `{ date, weekday }` that lies `dayOffset` days from today.
 * The last result is memoised, because a list evaluates every offer at one instant.
 */
export function getScheduleClock(now) {
  if (lastClock?.epochMs !== now.getTime()) lastClock = createScheduleClock(now);
  return lastClock;
}

/** Returns whether the windows of `offer` that start on `date` (YYYY-MM-DD) apply. */
export function isOfferedOnDate(offer, venue, date) {
  if (offer.status !== "published" || !venue.active) return false;
  if (offer.endDate && date > offer.endDate) return false;
  return !venue.closedDates?.includes(date);
}

function createScheduleClock(now) {
  const { date, minuteOfDay } = getCopenhagenTime(now);
  const daysByOffset = new Map();

  function getDay(dayOffset) {
    if (!daysByOffset.has(dayOffset)) {
      const dayDate = addCalendarDays(date, dayOffset);
      daysByOffset.set(dayOffset, { date: dayDate, weekday: new Date(dayDate).getUTCDay() });
    }
    return daysByOffset.get(dayOffset);
  }

  return {
    epochMs: now.getTime(),
    minuteOfDay,
    time: formatMinuteOfDay(minuteOfDay),
    today: getDay(0),
    yesterday: getDay(-1),
    getDay
  };
}
