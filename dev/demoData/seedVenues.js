import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { createCatalogRepository } from "@fyraften/backend/database/repositories/catalogRepository.js";
import { createOfferRepository } from "@fyraften/backend/database/repositories/offerRepository.js";
import { createVenueRepository } from "@fyraften/backend/database/repositories/venueRepository.js";
import { DAY_MS } from "@fyraften/domain";
import { createAccount } from "../fixtures/accountFixtures.js";
import { reserveCounterValues } from "../fixtures/counterFixtures.js";
import { uploadAttachedImage } from "../fixtures/imageFixtures.js";
import { createVenue } from "../fixtures/venueFixtures.js";
import { TEST_LOGINS } from "../testLogins.js";
import { DEMO_VENUES } from "./demoVenues.js";

const STAFF_LOGINS = [TEST_LOGINS.venueStaff, TEST_LOGINS.manager, TEST_LOGINS.manager];
const VENUE_AGE_MS = 240 * DAY_MS;

export async function seedVenues({ backend, photoDirectory }) {
  const now = new Date(backend.clock.getNow().getTime() - VENUE_AGE_MS);
  const staffAccounts = await Promise.all(
    DEMO_VENUES.map((_, index) =>
      createAccount(backend, {
        email: STAFF_LOGINS[index]?.email ?? `venue${index + 1}@fyraften.test`
      })
    )
  );

  const createdVenues = [];
  for (const [index, { offers, photoFileName, ...fields }] of DEMO_VENUES.entries()) {
    const venue = await createVenue(backend, { ...fields, staff: staffAccounts[index], now });
    createdVenues.push({
      ...venue,
      photoPath: photoDirectory && join(photoDirectory, photoFileName),
      offers: offers.map((offer) => ({ ...offer, offerId: backend.database.createId() }))
    });
  }

  const venues = await Promise.all(
    createdVenues.map(async ({ photoPath, ...venue }) => ({
      ...venue,
      photoUrl: await uploadVenuePhoto(backend, venue, photoPath)
    }))
  );
  await writePhotosAndOffers(backend, venues, now);
  return { venues };
}

async function uploadVenuePhoto(backend, { venueId, staff }, photoPath) {
  if (!photoPath || !existsSync(photoPath)) return null;
  return uploadAttachedImage(backend, staff, {
    purpose: "venue_photo",
    venueId,
    buffer: await readFile(photoPath)
  });
}

// One bulk write replaces a saveOffer transaction per offer, which would queue on the counter.
async function writePhotosAndOffers(backend, venues, now) {
  const firstVersion = await reserveCounterValues(backend, "catalogVersion", venues.length);

  await backend.database.runBulkWrite((store) => {
    venues.forEach((venue, index) => {
      const { venueId, photoUrl } = venue;
      const offers = venue.offers.map(({ offerId, ...fields }) => ({
        ...fields,
        id: offerId,
        venueId,
        takedownNote: null,
        createdAt: now,
        updatedAt: now
      }));
      offers.forEach((offer) => createOfferRepository(store).setOffer(offer));
      createVenueRepository(store).updateVenue(venueId, { photoUrl });
      createCatalogRepository(store).setCatalogVenue(venueId, {
        venue: { ...venue, closedDates: [], active: true },
        publishedOffers: offers.filter(({ status }) => status === "published"),
        catalogVersion: firstVersion + index
      });
    });
  });
}
