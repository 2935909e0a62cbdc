import { getVenueDetails } from "@fyraften/domain";

export function createCatalogRepository(store) {
  return {
    getPublishedOffers: async (venueId) => (await store.get(`catalogVenues/${venueId}`)).offers,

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
