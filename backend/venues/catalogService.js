import { DomainError } from "@fyraften/domain";
import { createCatalogRepository } from "../database/repositories/catalogRepository.js";
import { createCounterRepository } from "../database/repositories/counterRepository.js";
import { createVenueRepository } from "../database/repositories/venueRepository.js";

const CATALOG_VERSION_COUNTER = "catalogVersion";

/**
 * Does the reads that rewriting a venue's catalog document needs. Call `writeCatalog` after the
 * transaction's last read, with the new `venue` or `publishedOffers`.
 */
export async function prepareCatalogUpdate(transaction, venueId) {
  const venue = await getExistingVenue(transaction, venueId);
  const publishedOffers = await createCatalogRepository(transaction).getPublishedOffers(venueId);
  const writeCatalogVenue = await prepareCatalogWrite(transaction, venueId);
  return {
    venue,
    publishedOffers,
    writeCatalog: (changes) => writeCatalogVenue({ venue, publishedOffers, ...changes })
  };
}

/** Reads the next catalogVersion, and returns a function that writes `{ venue, publishedOffers }`. */
export async function prepareCatalogWrite(transaction, venueId) {
  const counters = createCounterRepository(transaction);
  const { nextValue, writeIncrement } = await counters.prepareIncrement(CATALOG_VERSION_COUNTER);
  return async (contents) => {
    await writeIncrement();
    await createCatalogRepository(transaction).setCatalogVenue(venueId, {
      ...contents,
      catalogVersion: nextValue
    });
  };
}

/** Like prepareCatalogUpdate, with a `writeVenue(changes)` that writes the venue and its copy. */
export async function prepareVenueUpdate(transaction, { venueId, now }) {
  const { venue, writeCatalog } = await prepareCatalogUpdate(transaction, venueId);
  async function writeVenue(changes) {
    await createVenueRepository(transaction).updateVenue(venueId, { ...changes, updatedAt: now });
    await writeCatalog({ venue: { ...venue, ...changes } });
  }
  return { venue, writeVenue };
}

export async function getExistingVenue(store, venueId) {
  const venue = await createVenueRepository(store).getVenue(venueId);
  if (!venue) throw new DomainError("not_found", `venue ${venueId} does not exist`);
  return venue;
}
