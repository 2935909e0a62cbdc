import { formatCalendarDate } from "@fyraften/domain";

const DAY_PATTERN = "EEE d MMM";

/** Returns "Fri 24 Dec", "Fri 24 – Sun 26 Dec" or "Fri 31 Dec – Sat 1 Jan". */
export function formatClosedRange({ fromDate, toDate }) {
  const lastDay = formatCalendarDate(toDate, DAY_PATTERN);
  if (fromDate === toDate) return lastDay;

  const isOneMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
  return `${formatCalendarDate(fromDate, isOneMonth ? "EEE d" : DAY_PATTERN)} – ${lastDay}`;
}
