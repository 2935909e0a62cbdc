import { getNightDate, hasWindowAfterMidnight } from "@fyraften/domain";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { usePublishedOffers } from "../../../state/venues/useVenue";

/** Returns the date of the night that is running or coming at the venue. */
export function useTonight(venueId) {
  const now = useCurrentTime();
  const { data: offers = [] } = usePublishedOffers(venueId);
  return {
    nightDate: getNightDate(offers, now),
    hasWindowAfterMidnight: hasWindowAfterMidnight(offers, now)
  };
}
