import { isOfferTonight, matchesVenueFilters } from "@fyraften/domain";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

const NO_VENUES = [];

/**
 * Returns the `matchingVenues` that pass `filters`, the `selectedVenues`, the `pinnedVenues` that
 * are either, and `tonightVenueIds`.
 */
export function useMapVenues({ venues = NO_VENUES, filters, selectedVenueIds, now }) {
  const matchingVenues = useMemo(
    () => venues.filter((venue) => matchesVenueFilters(venue, filters, now)),
    [venues, filters, now]
  );
  const selectedVenues = venues.filter((venue) => selectedVenueIds.includes(venue.id));
  const pinnedVenues = useStableList([...new Set([...matchingVenues, ...selectedVenues])]);
  const tonightVenueIds = useMemo(
    () => new Set(venues.filter((venue) => hasOfferTonight(venue, now)).map((venue) => venue.id)),
    [venues, now]
  );
  return { matchingVenues, selectedVenues, pinnedVenues, tonightVenueIds };
}

// Returns the previous list while its items are the same, so a minute's tick does not recluster.
function useStableList(list) {
  return useShallow((items) => items)(list);
}

function hasOfferTonight(venue, now) {
  return venue.offers.some((offer) => isOfferTonight(offer, venue, now));
}
