import { MINUTES_PER_DAY } from "../time/durations.js";
import { getOfferPeriods } from "./offerPeriods.js";
import { getScheduleClock } from "./scheduleClock.js";

const DAYS_PER_WEEK = 7;

/**
 * Returns `{ isLive, startMinute, endMinute }` for the period that runs at `now`, or else the next
 * one. Touching windows are one period. The bounds are wall-clock minutes from the start of today
 * in Copenhagen, so 1560 is 02:00 tomorrow. Both are null when no period is ahead, and `endMinute`
 * is null while a live offer runs for another 24 hours or more.
 */
export function getOfferStatus(offer, venue, now) {
  const clock = getScheduleClock(now);
  const period = findCurrentOrNextPeriod(offer, venue, clock);
  if (!period) return { isLive: false, startMinute: null, endMinute: null };

  const isLive = period.startMinute <= clock.minuteOfDay;
  const isOpenEnded = isLive && period.endMinute - clock.minuteOfDay >= MINUTES_PER_DAY;
  return {
    isLive,
    startMinute: period.startMinute,
    endMinute: isOpenEnded ? null : period.endMinute
  };
}

function findCurrentOrNextPeriod(offer, venue, clock) {
  function findPeriod(lastDayOffset) {
    return getOfferPeriods(offer, venue, clock, lastDayOffset).find(
      ({ endMinute }) => endMinute > clock.minuteOfDay
    );
  }

  // Each closed date can postpone a weekly window by one week.
  const weekCount = 1 + (venue.closedDates?.length ?? 0);
  return findPeriod(1) ?? findPeriod(DAYS_PER_WEEK) ?? findPeriod(weekCount * DAYS_PER_WEEK);
}
