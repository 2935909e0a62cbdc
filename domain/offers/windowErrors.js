import {
  formatScheduleWindow,
  getWindowMinutes,
  WEEKDAY_LABELS
} from "../schedules/scheduleWindows.js";
import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from "../time/durations.js";

/** Returns the sentence that says why `window`, an item of `schedules`, is refused, or null. */
export function getWindowError(window, schedules) {
  if (isEmptyWindow(window)) {
    return `${WEEKDAY_LABELS[window.weekday]} starts and ends at ${window.startTime}. Change one, or choose All day.`;
  }
  const overlappingWindow = schedules.find(
    (other) => other !== window && !isEmptyWindow(other) && doWindowsOverlap(window, other)
  );
  if (!overlappingWindow) return null;
  return `${describeWindow(window)} overlaps ${describeWindow(overlappingWindow)}.`;
}

export function isEmptyWindow({ startTime, endTime }) {
  return startTime === endTime;
}

function doWindowsOverlap(first, second) {
  return doesStartInside(first, second) || doesStartInside(second, first);
}

// The week is circular: Saturday night runs into Sunday, weekday 0.
function doesStartInside(window, container) {
  const { startMinute, endMinute } = getWindowMinutes(container);
  const offsetMinutes = getWeekStartMinute(window) - getWeekStartMinute(container);
  return (offsetMinutes + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < endMinute - startMinute;
}

function getWeekStartMinute(window) {
  return window.weekday * MINUTES_PER_DAY + getWindowMinutes(window).startMinute;
}

function describeWindow(window) {
  return `${WEEKDAY_LABELS[window.weekday]} ${formatScheduleWindow(window).toLowerCase()}`;
}
