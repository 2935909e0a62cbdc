import { format } from "date-fns/format";
import { getCopenhagenTime } from "./copenhagenTime.js";

/** Formats a YYYY-MM-DD date with a date-fns `pattern`. The device's zone has no effect. */
export function formatCalendarDate(date, pattern = "d MMM yyyy") {
  const [year, month, day] = date.split("-").map(Number);
  return format(new Date(year, month - 1, day, 12), pattern);
}

/** Formats the Copenhagen date of `instant` with a date-fns `pattern`. */
export function formatCopenhagenDate(instant, pattern) {
  return formatCalendarDate(getCopenhagenTime(instant).date, pattern);
}

/** Returns HH:mm. A `minuteOfDay` past midnight wraps to the next day. */
export function formatMinuteOfDay(minuteOfDay) {
  return `${padDigits(Math.floor(minuteOfDay / 60) % 24)}:${padDigits(minuteOfDay % 60)}`;
}

export function formatCopenhagenTime(instant) {
  return formatMinuteOfDay(getCopenhagenTime(instant).minuteOfDay);
}

export function formatCopenhagenTimeWithSeconds(instant) {
  return `${formatCopenhagenTime(instant)}:${padDigits(instant.getUTCSeconds())}`;
}

/** Returns, for example, "Friday 15 January at 22:41". */
export function formatCopenhagenDateTime(instant) {
  return `${formatCopenhagenDate(instant, "EEEE d MMMM")} at ${formatCopenhagenTime(instant)}`;
}

function padDigits(value) {
  return String(value).padStart(2, "0");
}
