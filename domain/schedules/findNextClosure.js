import { addCalendarDays, getCopenhagenDate } from "../time/copenhagenTime.js";

const NOTICE_DAY_COUNT = 7;

/** Returns `{ fromDate, toDate }` of the first run of closed dates in the coming week, or null. */
export function findNextClosure({ closedDates = [] }, now) {
  const today = getCopenhagenDate(now);
  const lastNoticeDate = addCalendarDays(today, NOTICE_DAY_COUNT);
  const [fromDate] = closedDates.filter((date) => date >= today && date <= lastNoticeDate).sort();
  if (!fromDate) return null;

  let toDate = fromDate;
  while (closedDates.includes(addCalendarDays(toDate, 1))) toDate = addCalendarDays(toDate, 1);
  return { fromDate, toDate };
}
