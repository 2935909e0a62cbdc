import { isOfferLive } from "../schedules/offerAvailability.js";

/** `laterAt` is an instant at which an offer must be live. It excludes `isNowOnly`. */
export const EMPTY_OFFER_FILTERS = {
  isNowOnly: false,
  laterAt: null,
  neighbourhoods: [],
  cuisines: [],
  isFavouritesOnly: false
};

export function hasOfferFilters(filters) {
  return (
    hasTimeFilter(filters) ||
    filters.isFavouritesOnly ||
    filters.neighbourhoods.length > 0 ||
    filters.cuisines.length > 0
  );
}

/** `filters` also holds `favouriteVenueIds` when `isFavouritesOnly` is set. */
export function matchesOfferFilters(offer, venue, filters, now) {
  if (!matchesVenueFields(venue, filters)) return false;
  return !hasTimeFilter(filters) || isOfferLive(offer, venue, filters.laterAt ?? now);
}

/** A venue without offers matches unless a time filter is set. */
export function matchesVenueFilters(venue, filters, now) {
  if (!hasTimeFilter(filters)) return matchesVenueFields(venue, filters);
  return venue.offers.some((offer) => matchesOfferFilters(offer, venue, filters, now));
}

function hasTimeFilter({ isNowOnly, laterAt }) {
  return isNowOnly || laterAt !== null;
}

function matchesVenueFields(venue, filters) {
  const { neighbourhoods, cuisines, isFavouritesOnly, favouriteVenueIds } = filters;
  if (isFavouritesOnly && !favouriteVenueIds.includes(venue.id)) return false;
  if (neighbourhoods.length > 0 && !neighbourhoods.includes(venue.neighbourhood)) return false;
  return cuisines.length === 0 || venue.cuisines.some((cuisine) => cuisines.includes(cuisine));
}
