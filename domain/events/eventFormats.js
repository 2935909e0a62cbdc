import { getCopenhagenDate } from "../time/copenhagenTime.js";
import { DAY_MS } from "../time/durations.js";
import { formatCopenhagenDate, formatCopenhagenTime } from "../time/timeFormats.js";

/** Returns "23:00–03:00", or "12:00–Sun 17 Jan 18:00" for an event of 24 hours or more. */
export function formatEventHours(event) {
  const startsAt = new Date(event.startsAt);
  const endsAt = new Date(event.endsAt);
  const endDay = endsAt - startsAt >= DAY_MS ? `${formatCopenhagenDate(endsAt, "EEE d MMM")} ` : "";
  return `${formatCopenhagenTime(startsAt)}–${endDay}${formatCopenhagenTime(endsAt)}`;
}

/** Returns, for example, "Monday 18 January, 15:00–17:00". */
export function formatEventSchedule(event) {
  const day = formatCopenhagenDate(new Date(event.startsAt), "EEEE d MMMM");
  return `${day}, ${formatEventHours(event)}`;
}

export function getEventDate(event) {
  return getCopenhagenDate(new Date(event.startsAt));
}
