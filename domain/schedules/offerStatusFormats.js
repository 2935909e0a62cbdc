import { getCalendarDayDifference, getCopenhagenTime } from "../time/copenhagenTime.js";
import { MINUTES_PER_DAY, MINUTE_MS } from "../time/durations.js";
import { formatCalendarDate, formatMinuteOfDay } from "../time/timeFormats.js";
import { getOfferPeriods } from "./offerPeriods.js";
import { getScheduleClock } from "./scheduleClock.js";
import { WEEKDAY_LABELS } from "./scheduleWindows.js";

const COUNTDOWN_MINUTES = 59;
// A start up to this long after midnight belongs to tonight rather than to "tomorrow".
const NIGHT_END_MINUTE = MINUTES_PER_DAY + 5 * 60;

/** Returns "Live now", "Live now · 19 min left" or the text of formatOfferStart. */
export function formatOfferBadge(status, now) {
  if (!status.isLive) return formatOfferStart(status, now);
  const minutesLeft = countMinutesLeft(status, now);
  return minutesLeft === null ? "Live now" : `Live now · ${minutesLeft} min left`;
}

/** Returns "Until 03:00" for a live `status`, or "All day" when no end is in sight. */
export function formatOfferEnd({ endMinute }) {
  return endMinute === null ? "All day" : `Until ${formatMinuteOfDay(endMinute)}`;
}

/** Returns "Starts 22:00", "Tomorrow 17:00", "Monday 17:00", "2 Aug 17:00" or "No dates ahead". */
export function formatOfferStart({ startMinute }, now) {
  if (startMinute === null) return "No dates ahead";
  const clock = getScheduleClock(now);
  const time = formatMinuteOfDay(startMinute);
  const isTonight =
    startMinute < NIGHT_END_MINUTE && startMinute - clock.minuteOfDay < MINUTES_PER_DAY / 2;
  if (startMinute < MINUTES_PER_DAY || isTonight) return `Starts ${time}`;

  const dayOffset = Math.floor(startMinute / MINUTES_PER_DAY);
  const { date, weekday } = clock.getDay(dayOffset);
  if (dayOffset === 1) return `Tomorrow ${time}`;
  return `${dayOffset < 7 ? WEEKDAY_LABELS[weekday] : formatCalendarDate(date, "d MMM")} ${time}`;
}

/** Returns the periods that start today or still run: "22:00–02:00", "All day" or "Not today". */
export function formatTodayHours(offer, venue, now) {
  const clock = getScheduleClock(now);
  const periodTexts = getOfferPeriods(offer, venue, clock, 1)
    .filter(({ startMinute }) => startMinute < MINUTES_PER_DAY)
    .filter(({ startMinute, endMinute }) => startMinute >= 0 || endMinute > clock.minuteOfDay)
    .map(formatPeriod);
  if (periodTexts.length > 0) return [...new Set(periodTexts)].join(", ");
  return venue.closedDates?.includes(clock.today.date) ? "Closed today" : "Not today";
}

function formatPeriod({ startMinute, endMinute }) {
  if (startMinute <= 0 && endMinute >= MINUTES_PER_DAY) return "All day";
  const startTime = formatMinuteOfDay(startMinute + MINUTES_PER_DAY);
  const endTime = formatMinuteOfDay(endMinute);
  if (endMinute - startMinute < MINUTES_PER_DAY) return `${startTime}–${endTime}`;
  return startMinute < 0 ? `Until ${endTime}` : `From ${startTime}`;
}

// Counts elapsed minutes, which differ from wall-clock minutes when summer time starts or ends.
// Returns null when more than COUNTDOWN_MINUTES remain.
function countMinutesLeft({ endMinute }, now) {
  const { minuteOfDay, today } = getScheduleClock(now);
  if (endMinute === null || endMinute - minuteOfDay > COUNTDOWN_MINUTES + 60) return null;

  for (let minuteCount = 1; minuteCount <= COUNTDOWN_MINUTES; minuteCount += 1) {
    const later = getCopenhagenTime(new Date(now.getTime() + minuteCount * MINUTE_MS));
    const dayOffset = getCalendarDayDifference(today.date, later.date);
    if (dayOffset * MINUTES_PER_DAY + later.minuteOfDay >= endMinute) return minuteCount;
  }
  return null;
}
