import { END_OF_DAY } from "../schedules/scheduleWindows.js";
import { MINUTES_PER_DAY } from "../time/durations.js";
import { formatMinuteOfDay } from "../time/timeFormats.js";

// "kl." is Danish for "o'clock".
const TIME_PATTERN = /^(?:kl\.? ?)?(\d{1,2})(?:[:.,h ]?([0-5]\d)(?:[:.]00)?)? ?(am|pm)?$/i;

/** Reads a time such as "22.00", "2200", "9" or "10 pm" as HH:mm, up to 24:00, or returns null. */
export function parseTimeOfDay(text) {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return null;

  const [, hourDigits, minuteDigits = "00", meridiem] = match;
  const hour = meridiem ? convertTo24Hours(Number(hourDigits), meridiem) : Number(hourDigits);
  if (hour === null) return null;

  const minuteOfDay = hour * 60 + Number(minuteDigits);
  if (minuteOfDay > MINUTES_PER_DAY) return null;
  return minuteOfDay === MINUTES_PER_DAY ? END_OF_DAY : formatMinuteOfDay(minuteOfDay);
}

function convertTo24Hours(hour, meridiem) {
  if (hour < 1 || hour > 12) return null;
  return (hour % 12) + (meridiem.toLowerCase() === "pm" ? 12 : 0);
}
