import {
  formatCopenhagenDate,
  formatCopenhagenTime,
  getCopenhagenTime,
  WEEKDAY_LABELS
} from "@fyraften/domain";

const DAY_START_HOUR = 5;
const DAY_PARTS = [
  { startHour: 21, label: "night" },
  { startHour: 17, label: "evening" },
  { startHour: 12, label: "afternoon" },
  { startHour: DAY_START_HOUR, label: "morning" }
];

/** Returns "Friday evening". Saturday at 01:00 is still "Friday night". */
export function formatDayPart(now) {
  const { weekday, minuteOfDay } = getCopenhagenTime(now);
  const dayPart = DAY_PARTS.find(({ startHour }) => minuteOfDay >= startHour * 60);
  if (!dayPart) return `${WEEKDAY_LABELS[(weekday + 6) % 7]} night`;
  return `${WEEKDAY_LABELS[weekday]} ${dayPart.label}`;
}

/** Returns "Sat 01:00". */
export function formatWeekdayAndTime(instant) {
  return `${formatCopenhagenDate(instant, "EEE")} ${formatCopenhagenTime(instant)}`;
}

/** Returns `emptyLabel`, "Valby" or "Valby +1". */
export function formatSelection(values, emptyLabel) {
  if (values.length === 0) return emptyLabel;
  return values.length === 1 ? values[0] : `${values[0]} +${values.length - 1}`;
}

/** Returns the part of `address` before its postal code. */
export function getStreetAddress(address) {
  return address.replace(/,\s*\d{4}\b.*$/, "");
}
