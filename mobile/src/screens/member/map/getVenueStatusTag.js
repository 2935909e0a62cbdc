import {
  formatOfferEnd,
  formatOfferStart,
  formatTodayHours,
  isOfferTonight,
  listOffers
} from "@fyraften/domain";

/** Returns the `{ label, tone }` that says when `venue` has an offer: now, tonight or next. */
export function getVenueStatusTag(venue, now) {
  const listings = listOffers([venue], now);
  const liveStatuses = listings.map(({ status }) => status).filter((status) => status.isLive);
  if (liveStatuses.length > 0) {
    const [lastToEnd] = liveStatuses.sort((a, b) => getEndMinute(b) - getEndMinute(a));
    return { label: `Live now · ${formatOfferEnd(lastToEnd).toLowerCase()}`, tone: "live" };
  }

  const tonight = listings.find(({ offer }) => isOfferTonight(offer, venue, now));
  if (tonight)
    return { label: `Tonight · ${formatTodayHours(tonight.offer, venue, now)}`, tone: "success" };

  const next = listings.find(({ status }) => status.startMinute !== null);
  return {
    label: next ? `Next · ${formatOfferStart(next.status, now)}` : "No offers right now",
    tone: "neutral"
  };
}

// A null endMinute means that no end is in sight.
function getEndMinute({ endMinute }) {
  return endMinute ?? Number.MAX_SAFE_INTEGER;
}
