import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from "../time/durations.js";
import { getScheduleClock } from "./scheduleClock.js";
import { WEEKDAYS_FROM_MONDAY, formatScheduleWindow, getWindowMinutes } from "./scheduleWindows.js";

// A row's axis runs from 06:00 to 06:00, so that a night is one bar.
const AXIS_START_MINUTE = 6 * 60;

/**
 * Returns seven rows, Monday first: `{ weekday, hoursTexts, bars, nowFraction }`. A bar is
 * `{ startFraction, endFraction }` of the axis; `nowFraction` is null on all but the current row.
 * Hours before 06:00 are drawn at the end of the previous row, and listed on their own weekday.
 */
export function getWeeklyChartRows(schedules, now) {
  const { today, minuteOfDay } = getScheduleClock(now);
  const nowMinute = getAxisMinute(today.weekday, minuteOfDay);
  const ranges = schedules.flatMap(getAxisRanges).sort((a, b) => a.startMinute - b.startMinute);

  return WEEKDAYS_FROM_MONDAY.map((weekday) => {
    const nowFraction = nowMinute / MINUTES_PER_DAY - weekday;
    return {
      weekday,
      hoursTexts: schedules
        .filter((schedule) => schedule.weekday === weekday)
        .sort((a, b) => (a.startTime < b.startTime ? -1 : 1))
        .map(formatScheduleWindow),
      bars: getRowBars(ranges, weekday),
      nowFraction: nowFraction >= 0 && nowFraction < 1 ? nowFraction : null
    };
  });
}

// Returns minutes since Sunday 06:00.
function getAxisMinute(weekday, minuteOfDay) {
  const weekMinute = weekday * MINUTES_PER_DAY + minuteOfDay;
  return (weekMinute - AXIS_START_MINUTE + MINUTES_PER_WEEK) % MINUTES_PER_WEEK;
}

// The copy one week earlier covers the part of a window that wraps past the end of the week.
function getAxisRanges(schedule) {
  const window = getWindowMinutes(schedule);
  const startMinute = getAxisMinute(schedule.weekday, window.startMinute);
  const endMinute = startMinute + window.endMinute - window.startMinute;
  return [
    { startMinute, endMinute },
    { startMinute: startMinute - MINUTES_PER_WEEK, endMinute: endMinute - MINUTES_PER_WEEK }
  ];
}

function getRowBars(sortedRanges, weekday) {
  const bars = [];
  for (const { startMinute, endMinute } of sortedRanges) {
    const startFraction = Math.max(startMinute / MINUTES_PER_DAY - weekday, 0);
    const endFraction = Math.min(endMinute / MINUTES_PER_DAY - weekday, 1);
    if (startFraction >= endFraction) continue;

    const lastBar = bars[bars.length - 1];
    if (lastBar && startFraction <= lastBar.endFraction) {
      lastBar.endFraction = Math.max(lastBar.endFraction, endFraction);
    } else {
      bars.push({ startFraction, endFraction });
    }
  }
  return bars;
}
