import { END_OF_DAY, START_OF_DAY } from "../schedules/scheduleWindows.js";
import { getWindowError } from "./windowErrors.js";

// Each function here returns new schedules and leaves its argument unchanged.

const SUGGESTED_HOURS = [
  { startTime: "17:00", endTime: "22:00" },
  { startTime: "22:00", endTime: "02:00" },
  { startTime: "11:00", endTime: "15:00" },
  { startTime: "07:00", endTime: "11:00" },
  { startTime: "15:00", endTime: "17:00" }
];

/** Adds the first of SUGGESTED_HOURS that is free on `weekday`, or else the very first. */
export function addWindow(schedules, weekday) {
  const candidates = SUGGESTED_HOURS.map((hours) => ({ weekday, ...hours }));
  const freeWindow = candidates.find((window) => !getWindowError(window, schedules));
  return [...schedules, freeWindow ?? candidates[0]];
}

export function changeWindow(schedules, window, changes) {
  return schedules.map((item) => (item === window ? { ...item, ...changes } : item));
}

export function removeWindow(schedules, window) {
  return schedules.filter((item) => item !== window);
}

export function setAllDay(schedules, weekday, isAllDay) {
  const otherWindows = schedules.filter((window) => window.weekday !== weekday);
  if (!isAllDay) return addWindow(otherWindows, weekday);
  return [...otherWindows, { weekday, startTime: START_OF_DAY, endTime: END_OF_DAY }];
}

/** Replaces the windows of each of `targetWeekdays` with those of `sourceWeekday`. */
export function copyWindows(schedules, sourceWeekday, targetWeekdays) {
  const sourceWindows = schedules.filter(({ weekday }) => weekday === sourceWeekday);
  return [
    ...schedules.filter(({ weekday }) => !targetWeekdays.includes(weekday)),
    ...targetWeekdays.flatMap((weekday) => sourceWindows.map((window) => ({ ...window, weekday })))
  ];
}
