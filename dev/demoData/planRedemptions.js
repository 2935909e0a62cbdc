import { createHash } from "node:crypto";
import {
  addCalendarDays,
  getCopenhagenInstant,
  getCopenhagenTime,
  isOfferLive,
  MINUTES_PER_DAY
} from "@fyraften/domain";

const HISTORY_DAY_COUNT = 56;
const BUSY_DAY_COUNT = 7;
// Redemptions at Bar Lanterne on each weekday of the busy week, from Sunday.
const BUSY_WEEKDAY_COUNTS = [10, 5, 12, 17, 24, 19, 14];
const OTHER_VENUE_DAILY_COUNT = 2;
const OFFLINE_SHARE = 0.1;
const MAX_ATTEMPT_COUNT = 40;
const FIRST_VISIT_MINUTE = 8 * 60;
const LAST_NIGHT_MINUTE = 3 * 60;

/**
 * Returns `{ member, venue, offer, redeemedAt, isOffline }` for weeks of past visits, each while its
 * offer was live and at most once per member, offer and day. The same arguments give the same plan.
 */
export function planRedemptions({ members, venues, now }) {
  const [freja, jonas, ...otherMembers] = members;
  const [lanterne, ...otherVenues] = venues;
  const managedVenues = otherVenues.slice(0, 2);
  const historyMembers = [jonas, ...otherMembers];
  const planner = createPlanner(now);

  for (let daysAgo = 0; daysAgo < HISTORY_DAY_COUNT; daysAgo += 1) {
    const date = addCalendarDays(getCopenhagenTime(now).date, -daysAgo);
    const busyCount = BUSY_WEEKDAY_COUNTS[new Date(date).getUTCDay()];
    const lanterneCount = daysAgo < BUSY_DAY_COUNT ? busyCount : Math.round(busyCount / 2);
    planner.addVisits({ date, count: lanterneCount, members: historyMembers, venues: [lanterne] });

    // Freja has none today, so that she can use every live offer.
    if (daysAgo % 2 === 1) planner.addVisits({ date, members: [freja], venues });
    if (daysAgo % 25 === 2) planner.addVisits({ date, members: [freja], venues: [lanterne] });
    if (daysAgo >= 3 * BUSY_DAY_COUNT) continue;

    const count = OTHER_VENUE_DAILY_COUNT;
    planner.addVisits({ date, count, members: historyMembers, venues: managedVenues });
    planner.addVisits({ date, count, members: historyMembers, venues: otherVenues });
    if (daysAgo % 2 === 0) planner.addVisits({ date, members: [jonas], venues: otherVenues });
  }
  return planner.listVisits();
}

function createPlanner(now) {
  const visitsByKey = new Map();
  const getRandom = createSeededRandom();
  const pickItem = (items) => items[Math.floor(getRandom() * items.length)];

  function tryAddVisit({ date, members, venues }) {
    const member = pickItem(members);
    const venue = pickItem(venues);
    const offer = pickItem(venue.offers);
    const minuteOfDay = getRandom() * MINUTES_PER_DAY;
    const redeemedAt = getCopenhagenInstant(date, minuteOfDay);
    const isVisitHour = minuteOfDay < LAST_NIGHT_MINUTE || minuteOfDay >= FIRST_VISIT_MINUTE;
    if (!offer || !isVisitHour || redeemedAt >= now) return false;
    if (!isOfferLive(offer, { active: true, ...venue }, redeemedAt)) return false;

    const key = `${member.userId}/${offer.offerId}/${date}`;
    if (visitsByKey.has(key)) return false;
    const isOffline = getRandom() < OFFLINE_SHARE;
    visitsByKey.set(key, { member, venue, offer, redeemedAt, isOffline });
    return true;
  }

  return {
    addVisits({ count = 1, ...choices }) {
      let addedCount = 0;
      for (let attempt = 0; attempt < count * MAX_ATTEMPT_COUNT; attempt += 1) {
        if (addedCount < count && tryAddVisit(choices)) addedCount += 1;
      }
    },
    listVisits: () => [...visitsByKey.values()]
  };
}

function createSeededRandom() {
  let callCount = 0;
  return () => {
    callCount += 1;
    return createHash("sha256").update(String(callCount)).digest().readUInt32BE() / 2 ** 32;
  };
}
