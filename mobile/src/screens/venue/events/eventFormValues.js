import {
  addCalendarDays,
  formatCopenhagenTime,
  getCalendarDayDifference,
  getCopenhagenDate
} from "@fyraften/domain";

/** Returns the editor's values for `event`, or for a new event a week from `now`. */
export function getEventFormValues(event, now) {
  if (!event) {
    const date = addCalendarDays(getCopenhagenDate(now), 7);
    return {
      title: "",
      kind: "tasting",
      description: "",
      startsAt: { date, time: "18:00" },
      endsAt: { date, time: "21:00" },
      capacity: ""
    };
  }
  return {
    title: event.title,
    kind: event.kind,
    description: event.description,
    startsAt: getWallClock(new Date(event.startsAt)),
    endsAt: getWallClock(new Date(event.endsAt)),
    capacity: String(event.capacity ?? "")
  };
}

/** Returns `endsAt` moved by as many days as the start moves to reach `startDate`. */
export function shiftEndDate({ startsAt, endsAt }, startDate) {
  const dayCount = getCalendarDayDifference(startsAt.date, startDate);
  return { ...endsAt, date: addCalendarDays(endsAt.date, dayCount) };
}

function getWallClock(instant) {
  return { date: getCopenhagenDate(instant), time: formatCopenhagenTime(instant) };
}
