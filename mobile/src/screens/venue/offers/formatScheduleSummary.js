import { formatScheduleWindow, WEEKDAY_SHORT_LABELS, WEEKDAYS_FROM_MONDAY } from "@fyraften/domain";

/** Returns, for example, ["Mon–Thu 17:00–22:00", "Sun all day"], joining days with equal hours. */
export function formatScheduleSummary(schedules) {
  const dayRuns = [];
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    const hours = formatDayHours(schedules, weekday);
    if (dayRuns.at(-1)?.hours === hours) dayRuns.at(-1).weekdays.push(weekday);
    else dayRuns.push({ hours, weekdays: [weekday] });
  }
  const runTexts = dayRuns
    .filter(({ hours }) => hours !== "")
    .map(({ weekdays, hours }) => `${formatDays(weekdays)} ${hours}`);
  return runTexts.length > 0 ? runTexts : ["No hours yet"];
}

function formatDayHours(schedules, weekday) {
  return schedules
    .filter((window) => window.weekday === weekday)
    .map((window) => formatScheduleWindow(window).toLowerCase())
    .sort()
    .join(", ");
}

function formatDays(weekdays) {
  if (weekdays.length === WEEKDAYS_FROM_MONDAY.length) return "Daily";
  const labels = weekdays.map((weekday) => WEEKDAY_SHORT_LABELS[weekday]);
  return labels.length === 1 ? labels[0] : `${labels[0]}–${labels.at(-1)}`;
}
