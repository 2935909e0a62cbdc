import { readFileSync } from "node:fs";
import { WEEKDAYS_FROM_MONDAY, WEEKDAY_SHORT_LABELS } from "@fyraften/domain";

const HOURS_PATTERN = /^(\w{3})(?:-(\w{3}))? (\d\d:\d\d)-(\d\d:\d\d)$/;

/** Invented venues on real streets, each with its `offers` and a `photoFileName`. */
export const DEMO_VENUES = JSON.parse(
  readFileSync(new URL("./demoVenues.json", import.meta.url), "utf8")
).map((venue) => ({ ...venue, offers: venue.offers.map(buildOffer) }));

function buildOffer({ hours, ...fields }) {
  return { ...fields, menuUrl: null, endDate: null, schedules: hours.flatMap(parseHours) };
}

// Parses "Thu 20:00-00:00" or "Sun-Thu 17:00-22:00" into one window per weekday.
function parseHours(text) {
  const [, firstLabel, lastLabel = firstLabel, startTime, endTime] = text.match(HOURS_PATTERN);
  const firstWeekday = WEEKDAY_SHORT_LABELS.indexOf(firstLabel);
  const countDaysAfterFirst = (weekday) => (weekday - firstWeekday + 7) % 7;
  const lastDayOffset = countDaysAfterFirst(WEEKDAY_SHORT_LABELS.indexOf(lastLabel));
  return WEEKDAYS_FROM_MONDAY.filter(
    (weekday) => countDaysAfterFirst(weekday) <= lastDayOffset
  ).map((weekday) => ({ weekday, startTime, endTime }));
}
