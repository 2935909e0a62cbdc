import { getScheduleClock, isOfferedOnDate } from "./scheduleClock.js";

// HH:mm strings order like the times that they denote, so this module parses none.
const TONIGHT_START_TIME = "17:00";

/** Returns whether Copenhagen time at `now` is inside a window of today or of last night. */
export function isOfferLive(offer, venue, now) {
  const { time, today, yesterday } = getScheduleClock(now);
  return offer.schedules.some(({ weekday, startTime, endTime }) => {
    if (weekday === today.weekday) {
      const isInside = time >= startTime && (time < endTime || endTime < startTime);
      return isInside && isOfferedOnDate(offer, venue, today.date);
    }
    if (weekday === yesterday.weekday) {
      const isInside = endTime < startTime && time < endTime;
      return isInside && isOfferedOnDate(offer, venue, yesterday.date);
    }
    return false;
  });
}

/** Returns whether a window that starts today ends after 17:00, or last night's still runs. */
export function isOfferTonight(offer, venue, now) {
  const { time, today, yesterday } = getScheduleClock(now);
  return offer.schedules.some(({ weekday, startTime, endTime }) => {
    const isOvernight = endTime < startTime;
    if (weekday === today.weekday) {
      const isEvening = isOvernight || endTime > TONIGHT_START_TIME;
      return isEvening && isOfferedOnDate(offer, venue, today.date);
    }
    if (weekday === yesterday.weekday) {
      return isOvernight && time < endTime && isOfferedOnDate(offer, venue, yesterday.date);
    }
    return false;
  });
}

/** Returns whether `endDate` has passed and the last overnight window is over. */
export function hasOfferEnded(offer, venue, now) {
  if (!offer.endDate || offer.endDate >= getScheduleClock(now).today.date) return false;
  return !isOfferLive(offer, venue, now);
}
