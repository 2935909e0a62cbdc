import { MINUTES_PER_DAY } from "../time/durations.js";
import { isOfferedOnDate } from "./scheduleClock.js";
import { getWindowMinutes } from "./scheduleWindows.js";

/**
 * Returns the periods in which `offer` runs, from yesterday's windows to those of `lastDayOffset`,
 * in order. A period is a run of touching windows, `{ startMinute, endMinute }` in wall-clock
 * minutes from the midnight that starts the today of `clock`.
 */
export function getOfferPeriods(offer, venue, clock, lastDayOffset) {
  const windows = [];
  for (let dayOffset = -1; dayOffset <= lastDayOffset; dayOffset += 1) {
    const { date, weekday } = clock.getDay(dayOffset);
    if (!isOfferedOnDate(offer, venue, date)) continue;
    for (const schedule of offer.schedules) {
      if (schedule.weekday === weekday) windows.push(shiftWindow(schedule, dayOffset));
    }
  }
  return mergeTouchingWindows(windows.sort((a, b) => a.startMinute - b.startMinute));
}

function shiftWindow(schedule, dayOffset) {
  const { startMinute, endMinute } = getWindowMinutes(schedule);
  const offsetMinutes = dayOffset * MINUTES_PER_DAY;
  return { startMinute: startMinute + offsetMinutes, endMinute: endMinute + offsetMinutes };
}

function mergeTouchingWindows(sortedWindows) {
  const periods = [];
  for (const window of sortedWindows) {
    const lastPeriod = periods[periods.length - 1];
    if (lastPeriod && window.startMinute <= lastPeriod.endMinute) {
      lastPeriod.endMinute = Math.max(lastPeriod.endMinute, window.endMinute);
    } else {
      periods.push(window);
    }
  }
  return periods;
}
