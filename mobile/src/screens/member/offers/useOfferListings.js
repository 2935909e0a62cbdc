import { listOffers, searchOffers, sortOffersByDistance } from "@fyraften/domain";
import { useMemo } from "react";

/**
 * Returns the `listings` to show, nearest to `sortOrigin` first if given, and the whole city's
 * `offerCount` and `liveCount`. A keystroke repeats only the last step, the search.
 */
export function useOfferListings({ venues, query, filters, sortOrigin, now }) {
  const { laterAt } = filters;
  const current = useMemo(() => {
    const listings = listOffers(venues ?? [], now);
    return { listings, liveCount: listings.filter(({ status }) => status.isLive).length };
  }, [venues, now]);

  const sortedListings = useMemo(() => {
    const listings = laterAt ? listOffers(venues ?? [], laterAt) : current.listings;
    return sortOrigin ? sortOffersByDistance(listings, sortOrigin) : listings;
  }, [current, laterAt, sortOrigin, venues]);

  const listings = useMemo(
    () => searchOffers(sortedListings, { query, filters, now }),
    [sortedListings, query, filters, now]
  );
  return { listings, offerCount: current.listings.length, liveCount: current.liveCount };
}
