import { useLiveQuery } from "./queries/useLiveQuery";
import { useActiveView } from "./session/SessionProvider";

/** The staff's and reviewers' document of a venue. Members read venues from the catalog. */
export function useVenue(venueId) {
  return useLiveQuery({ document: `venues/${venueId}` }, { isStored: true });
}

/** The id of the venue whose dashboard is open. */
export function useActiveVenueId() {
  return useActiveView()?.venueId;
}

export function useActiveVenue() {
  return useVenue(useActiveVenueId());
}
