import { MINUTES_PER_DAY } from "../time/durations.js";

export const START_OF_DAY = "00:00";
export const END_OF_DAY = "24:00";

/** Weekday 0 is Sunday, as in JavaScript. Screens list the week in this order. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
export const WEEKDAY_LABELS = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday"
];
export const WEEKDAY_SHORT_LABELS = WEEKDAY_LABELS.map((label) => label.slice(0, 3));

/** Returns the minutes since midnight of an HH:mm `time`. "24:00" gives 1440. */
function parseMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns a window's bounds in minutes from the midnight that starts its weekday. */
export function getWindowMinutes({ startTime, endTime }) {
  const dayOffsetMinutes = endTime < startTime ? MINUTES_PER_DAY : 0;
  return {
    startMinute: parseMinuteOfDay(startTime),
    endMinute: parseMinuteOfDay(endTime) + dayOffsetMinutes
  };
}

export function isAllDayWindow({ startTime, endTime }) {
  return startTime === START_OF_DAY && endTime === END_OF_DAY;
}

/** Returns "22:00–02:00" or "All day". */
export function formatScheduleWindow({ startTime, endTime }) {
  if (isAllDayWindow({ startTime, endTime })) return "All day";
  return `${startTime}–${endTime === END_OF_DAY ? START_OF_DAY : endTime}`;
}
