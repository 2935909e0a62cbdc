import {
  formatCalendarDate,
  getCalendarDayDifference,
  getCopenhagenDate,
  getEventDate,
  getRemainingCapacity,
  isEventFull
} from "@fyraften/domain";
import { formatCount, joinDetails } from "./textFormats";

const WEEK_DAY_COUNT = 7;

/**
 * Returns a `heading` row for each period, followed by its events in order of start. An event of
 * the next seven days is a `featured` row, and any other a `compact` one.
 */
export function buildEventRows(events, now) {
  const today = getCopenhagenDate(now);
  const sortedEvents = events
    .filter((event) => new Date(event.endsAt) > now)
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));

  const rows = [];
  let currentTitle = null;
  for (const event of sortedEvents) {
    const date = getEventDate(event);
    const isThisWeek = getCalendarDayDifference(today, date) < WEEK_DAY_COUNT;
    const title = isThisWeek ? "This week" : getMonthTitle(date, today);
    if (title !== currentTitle) rows.push({ id: title, type: "heading", title });
    currentTitle = title;

    const isFeatured = isThisWeek && event.status === "published";
    rows.push({ id: event.id, type: isFeatured ? "featured" : "compact", event });
  }
  return rows;
}

/** Returns, for example, "18 going · 6 places left". */
export function formatAttendance(event) {
  const remainingCapacity = getRemainingCapacity(event);
  const hasRoom = remainingCapacity !== null && !isEventFull(event);
  return joinDetails(
    event.rsvpCount > 0 ? `${event.rsvpCount} going` : "No guests yet",
    hasRoom && `${formatCount(remainingCapacity, "place")} left`,
    event.waitingCount > 0 && `${event.waitingCount} waiting`
  );
}

function getMonthTitle(date, today) {
  if (date.slice(0, 4) !== today.slice(0, 4)) return formatCalendarDate(date, "MMMM yyyy");
  const month = formatCalendarDate(date, "MMMM");
  return date.slice(0, 7) === today.slice(0, 7) ? `Later in ${month}` : month;
}
