import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { MAX_PUBLISHED_OFFER_COUNT } from "@fyraften/domain";
import { createOfferRepository } from "../database/repositories/offerRepository.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { createVenueScenario } from "../tests/createVenueScenario.js";

async function createOfferScenario(testContext, venueFields) {
  const scenario = await createVenueScenario(testContext, venueFields);
  const { backend, venue, callAsStaff } = scenario;
  return {
    ...scenario,
    saveOffer: (fields) => createOffer(backend, venue, fields),
    setStatus: ({ offerId }, status) => callAsStaff("setOfferStatus", { offerId, status }),
    getOffer: ({ offerId }) =>
      createOfferRepository(backend.database).getOffer(venue.venueId, offerId)
  };
}

async function createFullVenueScenario(testContext, publishedCount) {
  const context = await createOfferScenario(testContext);
  const offer = await context.saveOffer();
  const storedOffer = await context.getOffer(offer);
  const copies = Array.from({ length: publishedCount - 1 }, (_, index) => ({
    ...storedOffer,
    id: `copy-${index}`
  }));
  await context.backend.database.runBulkWrite((writer) => {
    copies.forEach(createOfferRepository(writer).setOffer);
    writer.update(`catalogVenues/${storedOffer.venueId}`, { offers: [storedOffer, ...copies] });
  });
  return { ...context, offer };
}

test("a published offer reaches the catalog under a higher version", async (t) => {
  const { saveOffer, getCatalogVenue } = await createOfferScenario(t);
  const { catalogVersion } = await getCatalogVenue();

  const { offerId } = await saveOffer();

  const catalog = await getCatalogVenue();
  assert.equal(catalog.offers[0].id, offerId);
  assert.ok(catalog.catalogVersion > catalogVersion);
});

test("10 venues that publish at once get 10 different catalog versions", async (t) => {
  const backend = createTestBackend(t);
  const venues = await Promise.all(Array.from({ length: 10 }, () => createVenue(backend)));

  await Promise.all(venues.map((venue) => createOffer(backend, venue)));

  const catalog = await backend.listDocuments("catalogVenues");
  assert.equal(new Set(catalog.map(({ catalogVersion }) => catalogVersion)).size, 10);
});

test("a draft leaves the catalog untouched", async (t) => {
  const { saveOffer, getCatalogVenue } = await createOfferScenario(t);
  const catalog = await getCatalogVenue();

  await saveOffer({ status: "draft" });

  assert.deepEqual(await getCatalogVenue(), catalog);
});

test("an edit replaces the offer in the catalog", async (t) => {
  const { saveOffer, getCatalogVenue } = await createOfferScenario(t);
  const offer = await saveOffer();

  await saveOffer({ ...offer, title: "Early bird" });

  const titles = (await getCatalogVenue()).offers.map(({ title }) => title);
  assert.deepEqual(titles, ["Early bird"]);
});

test("an edit without a status keeps a colleague's pause", async (t) => {
  const { saveOffer, setStatus, getOffer } = await createOfferScenario(t);
  const offer = await saveOffer();
  await setStatus(offer, "paused");

  await saveOffer({ ...offer, status: null });

  assert.equal((await getOffer(offer)).status, "paused");
});

test("a repeated save with one clientId creates one offer", async (t) => {
  const { saveOffer, getCatalogVenue } = await createOfferScenario(t);
  const clientId = randomUUID();

  await saveOffer({ clientId });
  await saveOffer({ clientId });

  assert.equal((await getCatalogVenue()).offers.length, 1);
});

test("a repeated save with one clientId keeps a status that was set meanwhile", async (t) => {
  const { saveOffer, setStatus, getOffer } = await createOfferScenario(t);
  const fields = { clientId: randomUUID(), status: null };
  const offer = await saveOffer(fields);
  await setStatus(offer, "published");

  await saveOffer(fields);

  assert.equal((await getOffer(offer)).status, "published");
});

test("another venue's offer cannot be edited through one's own venue", async (t) => {
  const { backend, saveOffer } = await createOfferScenario(t);
  const { offerId } = await createOffer(backend, await createVenue(backend));

  await assertRefusal(saveOffer({ offerId }), "not_found");
});

test("a paused offer leaves the catalog", async (t) => {
  const { saveOffer, setStatus, getCatalogVenue } = await createOfferScenario(t);

  await setStatus(await saveOffer(), "paused");

  assert.deepEqual((await getCatalogVenue()).offers, []);
});

test("a resumed offer returns to the catalog", async (t) => {
  const { saveOffer, setStatus, getCatalogVenue } = await createOfferScenario(t);

  await setStatus(await saveOffer({ status: "paused" }), "published");

  assert.equal((await getCatalogVenue()).offers[0].status, "published");
});

test("a draft with no window cannot be published", async (t) => {
  const { saveOffer, setStatus } = await createOfferScenario(t);
  const offer = await saveOffer({ status: "draft", schedules: [] });

  await assertRefusal(setStatus(offer, "published"), "invalid_input", { field: "schedules" });
});

test("a venue with no PIN cannot publish", async (t) => {
  const { saveOffer } = await createOfferScenario(t, { pin: null });

  await assertRefusal(saveOffer(), "offer_pin_required");
});

test("a venue with no PIN can save a draft", async (t) => {
  const { saveOffer, getOffer } = await createOfferScenario(t, { pin: null });

  const offer = await saveOffer({ status: "draft" });

  assert.equal((await getOffer(offer)).status, "draft");
});

test("of two offers published together as the 50th, one is refused", async (t) => {
  const { saveOffer } = await createFullVenueScenario(t, MAX_PUBLISHED_OFFER_COUNT - 1);

  const results = await Promise.allSettled([saveOffer(), saveOffer()]);

  const reasons = results.flatMap((result) => result.reason?.details.reason ?? []);
  assert.deepEqual(reasons, ["offer_limit_reached"]);
});

test("a published offer can be edited at the limit", async (t) => {
  const { saveOffer, getOffer, offer } = await createFullVenueScenario(
    t,
    MAX_PUBLISHED_OFFER_COUNT
  );

  await saveOffer({ ...offer, title: "Early bird" });

  assert.equal((await getOffer(offer)).title, "Early bird");
});
