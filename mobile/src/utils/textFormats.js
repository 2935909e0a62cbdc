import {
  formatCalendarDate,
  formatCopenhagenDate,
  formatCopenhagenTime,
  formatInteger,
  getCalendarDayDifference,
  getCopenhagenDate
} from "@fyraften/domain";

const RELATIVE_DAY_LABELS = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

/** Returns "1 visit" or "1,204 visits". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "Today", "Yesterday", "Tomorrow", or the YYYY-MM-DD `date` in a date-fns `pattern`. */
export function formatRelativeDate(date, now, pattern = "EEE d MMM") {
  const dayDifference = getCalendarDayDifference(getCopenhagenDate(now), date);
  return RELATIVE_DAY_LABELS[dayDifference] ?? formatCalendarDate(date, pattern);
}

/** Returns "21:04" for an `instant` of today, and "12 Jan, 21:04" for any other. */
export function formatRecentInstant(instant, now) {
  const time = formatCopenhagenTime(instant);
  if (getCopenhagenDate(instant) === getCopenhagenDate(now)) return time;
  return `${formatCopenhagenDate(instant, "d MMM")}, ${time}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}

export function getInitials(fullName) {
  const words = fullName.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map((word) => [...word][0] ?? "")
    .join("")
    .toUpperCase();
}
