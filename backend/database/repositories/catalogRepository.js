import { getVenueDetails } from "@fyraften/domain";

export function createCatalogRepository(store) {
  return {
    listPublishedOffers: (venueId) =>
      store.list(store.collection(`venues/${venueId}/offers`).where("status", "==", "published")),

    setCatalogVenue: (venueId, { venue, publishedOffers, catalogVersion }) =>
      store.set(`catalogVenues/${venueId}`, {
        ...getVenueDetails(venue),
        photoUrl: venue.photoUrl,
        closedDates: venue.closedDates,
        active: venue.active,
        offers: publishedOffers,
        catalogVersion
      })
  };
}
