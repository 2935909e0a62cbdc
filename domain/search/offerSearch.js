import { getDistanceMeters } from "../map/distances.js";
import { hasOfferEnded } from "../schedules/offerAvailability.js";
import { getOfferStatus } from "../schedules/offerStatus.js";
import { matchesOfferFilters } from "./offerFilters.js";
import { getSearchWords, normalizeSearchText } from "./searchText.js";

const NO_START_MINUTE = Number.MAX_SAFE_INTEGER;

// An offer's text is normalised at its first search. A catalog change brings new offer objects.
const searchTextsByOffer = new WeakMap();
// A keystroke scans one array, because a lookup per offer slows down as the catalog grows.
const searchTextsByListings = new WeakMap();

/**
 * Returns `{ offer, venue, status }` for each offer that has not ended. Offers that are live at
 * `now` come first, then the others by their next start. In a tie every venue's first offer
 * precedes any venue's second, so that one venue does not fill the screen.
 */
export function listOffers(venues, now) {
  return venues
    .flatMap((venue) =>
      venue.offers
        .filter((offer) => !hasOfferEnded(offer, venue, now))
        .map((offer, offerIndex) => {
          const status = getOfferStatus(offer, venue, now);
          const sortMinute = status.isLive ? -1 : (status.startMinute ?? NO_START_MINUTE);
          return { offer, venue, status, sortMinute, offerIndex };
        })
    )
    .sort((a, b) => a.sortMinute - b.sortMinute || a.offerIndex - b.offerIndex);
}

/** Returns `listings` with the live ones first, and each group ordered outward from `position`. */
export function sortOffersByDistance(listings, position) {
  return listings
    .map((listing) => ({ ...listing, meters: getDistanceMeters(position, listing.venue) }))
    .sort((a, b) => Number(b.status.isLive) - Number(a.status.isLive) || a.meters - b.meters);
}

/** Returns the `listings` that pass `filters`, and in which each word of `query` starts a word. */
export function searchOffers(listings, { query, filters, now }) {
  const wordPrefixes = getSearchWords(query).map((word) => ` ${word}`);
  const searchTexts = wordPrefixes.length > 0 ? getSearchTexts(listings) : [];
  return listings.filter(
    (listing, index) =>
      wordPrefixes.every((prefix) => searchTexts[index].includes(prefix)) &&
      matchesOfferFilters(listing.offer, listing.venue, filters, now)
  );
}

function getSearchTexts(listings) {
  if (!searchTextsByListings.has(listings)) {
    const searchTexts = listings.map(({ offer, venue }) => getSearchText(offer, venue));
    searchTextsByListings.set(listings, searchTexts);
  }
  return searchTextsByListings.get(listings);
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
