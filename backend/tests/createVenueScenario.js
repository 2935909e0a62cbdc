import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { createTestBackend } from "./createTestBackend.js";

/** Returns a backend, whose clock starts at `now` if given, with one venue, and actions. */
export async function createVenueScenario(testContext, { now, ...venueFields } = {}) {
  const backend = createTestBackend(testContext, { now });
  const venue = await createVenue(backend, venueFields);
  const { venueId, staff } = venue;

  return {
    backend,
    venue,
    callAsStaff: (name, input) => backend.call(name, staff, { venueId, ...input }),
    getCatalogVenue: () => backend.database.get(`catalogVenues/${venueId}`)
  };
}
