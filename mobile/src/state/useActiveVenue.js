import { useLiveQuery } from "./queries/useLiveQuery";
import { useActiveView } from "./session/SessionProvider";

/** The id of the venue whose dashboard is open. */
export function useActiveVenueId() {
  return useActiveView().venueId;
}

export function useActiveVenue() {
  return useLiveQuery({ document: `venues/${useActiveVenueId()}` }, { isStored: true });
}
