import { hasOfferEnded } from "../schedules/offerAvailability.js";
import { getOfferStatus } from "../schedules/offerStatus.js";
import { matchesOfferFilters } from "./offerFilters.js";
import { getSearchWords, normalizeSearchText } from "./searchText.js";

const NO_START_MINUTE = Number.MAX_SAFE_INTEGER;

// An offer's text is normalised at its first search. A catalog change brings new offer objects.
const searchTextsByOffer = new WeakMap();

/**
 * Returns `{ offer, venue, status }` for each offer that has not ended. Offers that are live at
 * `now` come first, then the others by their next start. Ties keep the order of `venues`.
 */
export function listOffers(venues, now) {
  return venues
    .flatMap((venue) =>
      venue.offers
        .filter((offer) => !hasOfferEnded(offer, venue, now))
        .map((offer) => ({ offer, venue, status: getOfferStatus(offer, venue, now) }))
    )
    .sort((a, b) => getSortMinute(a.status) - getSortMinute(b.status));
}

/** Returns the `listings` that pass `filters`, and in which each word of `query` starts a word. */
export function searchOffers(listings, { query, filters, now }) {
  const wordPrefixes = getSearchWords(query).map((word) => ` ${word}`);
  return listings.filter(
    ({ offer, venue }) =>
      wordPrefixes.every((prefix) => getSearchText(offer, venue).includes(prefix)) &&
      matchesOfferFilters(offer, venue, filters, now)
  );
}

function getSortMinute({ isLive, startMinute }) {
  return isLive ? -1 : (startMinute ?? NO_START_MINUTE);
}

// Every word is preceded by a space, so a substring search for " word" is a prefix match.
function getSearchText(offer, venue) {
  let searchText = searchTextsByOffer.get(offer);
  if (searchText === undefined) {
    const { name, kind, address, neighbourhood, cuisines } = venue;
    const fields = [name, kind, address, neighbourhood, ...cuisines, offer.title];
    searchText = ` ${normalizeSearchText(fields.join(" "))}`;
    searchTextsByOffer.set(offer, searchText);
  }
  return searchText;
}
