import { useActiveView } from "./session/SessionProvider";
import { useVenue } from "./venues/useVenue";

/** The id of the venue whose dashboard is open. */
export function useActiveVenueId() {
  return useActiveView()?.venueId;
}

export function useActiveVenue() {
  return useVenue(useActiveVenueId());
}
