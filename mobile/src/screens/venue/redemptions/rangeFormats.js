import { formatCalendarDate } from "@fyraften/domain";

/** Returns "15 Jan 2027", "9–15 Jan 2027", "9 Jan – 3 Feb 2027" or "28 Dec 2026 – 3 Jan 2027". */
export function formatDateRange({ fromDate, toDate }) {
  const lastDay = formatCalendarDate(toDate);
  if (fromDate === toDate) return lastDay;
  if (fromDate.slice(0, 7) === toDate.slice(0, 7)) {
    return `${formatCalendarDate(fromDate, "d")}–${lastDay}`;
  }
  const isSameYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  return `${formatCalendarDate(fromDate, isSameYear ? "d MMM" : "d MMM yyyy")} – ${lastDay}`;
}

/** Returns "Friday 15 January", with the year when it is not that of `today`. */
export function formatDayHeading(date, today) {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatCalendarDate(date, isSameYear ? "EEEE d MMMM" : "EEEE d MMMM yyyy");
}
