import { findNextClosure, formatCalendarDate } from "@fyraften/domain";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { AlertBanner } from "../../../components/base/AlertBanner";

const DATE_PATTERN = "EEE d MMM";

/** Names a closure that starts within a week, since the weekly chart does not show it. */
export function ClosedDatesNotice({ venue, now }) {
  const closure = findNextClosure(venue, now);
  if (!closure) return null;

  const dateTexts = [...new Set([closure.fromDate, closure.toDate])].map((date) =>
    formatCalendarDate(date, DATE_PATTERN)
  );
  return (
    <AlertBanner tone="warning" icon={CalendarX} message={`Closed ${dateTexts.join(" to ")}`} />
  );
}
