import { formatCalendarDate, getEventDate } from "@fyraften/domain";

/** Returns a `{ id, title }` row for each year, latest first, followed by its `{ id, event }` rows. */
export function buildPastEventRows(events) {
  const sortedEvents = [...events].sort((a, b) => Date.parse(b.startsAt) - Date.parse(a.startsAt));

  const rows = [];
  let currentYear = null;
  for (const event of sortedEvents) {
    const year = formatCalendarDate(getEventDate(event), "yyyy");
    if (year !== currentYear) rows.push({ id: year, title: year });
    currentYear = year;
    rows.push({ id: event.id, event });
  }
  return rows;
}
