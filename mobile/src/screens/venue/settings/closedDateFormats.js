import { formatCalendarDate } from "@fyraften/domain";

const DAY_PATTERN = "EEE d MMM";

/** Returns "Fri 24 Dec" or "Fri 24 Dec – Sun 26 Dec". */
export function formatClosedRange({ fromDate, toDate }) {
  const firstDay = formatCalendarDate(fromDate, DAY_PATTERN);
  return fromDate === toDate
    ? firstDay
    : `${firstDay} – ${formatCalendarDate(toDate, DAY_PATTERN)}`;
}
