import { useLiveQuery } from "../queries/useLiveQuery";
import { useActiveVenueId } from "../useActiveVenue";

/** Every offer of the open venue, newest first. */
export function useVenueOffers() {
  return useLiveQuery(
    { collection: `venues/${useActiveVenueId()}/offers`, orderBy: [["createdAt", "desc"]] },
    { isStored: true }
  );
}
