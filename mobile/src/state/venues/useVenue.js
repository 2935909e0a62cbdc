import { useLiveQuery } from "../queries/useLiveQuery";
import { useAccount } from "../session/SessionProvider";

const MAX_LISTED_EVENT_COUNT = 50;

/** A venue's document for reviewers and its staff, who keep a stored copy. Members use the catalog. */
export function useVenue(venueId) {
  const isStored = useAccount().access.venueIds.includes(venueId);
  return useLiveQuery({ document: `venues/${venueId}` }, { isStored });
}

export function useVenueStaff(venueId) {
  return useLiveQuery({ collection: `venues/${venueId}/staff`, orderBy: [["addedAt", "asc"]] });
}

export function usePublishedOffers(venueId) {
  return useLiveQuery({
    collection: `venues/${venueId}/offers`,
    where: [["status", "==", "published"]]
  });
}

/** The published events of a venue that end after `now`, which must be a stable instant. */
export function usePublishedEvents(venueId, now) {
  return useLiveQuery({
    collection: "events",
    where: [
      ["venueId", "==", venueId],
      ["status", "==", "published"],
      ["endsAt", ">", now]
    ],
    orderBy: [["endsAt", "asc"]],
    limit: MAX_LISTED_EVENT_COUNT
  });
}

/** Whether the venue has ever published an offer. A paused offer was published before. */
export function useHasFirstOffer(venueId) {
  return useLiveQuery(
    {
      collection: `venues/${venueId}/offers`,
      where: [["status", "in", ["published", "paused"]]],
      limit: 1
    },
    { select: (offers) => offers.length > 0 }
  );
}
