import assert from "node:assert/strict";
import { test } from "node:test";
import { createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";

const NOTE = "The price is misleading.";

async function createTakedownScenario(testContext) {
  const backend = createTestBackend(testContext);
  const [venue, reviewer] = await Promise.all([createVenue(backend), createReviewer(backend)]);
  const offer = await createOffer(backend, venue);
  const input = { venueId: venue.venueId, offerId: offer.offerId, note: NOTE };
  await backend.call("takeDownOffer", reviewer, input);
  return { backend, venue, reviewer, offer, input };
}

test("an offer that is taken down leaves the catalog", async (t) => {
  const { backend } = await createTakedownScenario(t);

  const [catalog] = await backend.listDocuments("catalogVenues");

  assert.deepEqual(catalog.offers, []);
});

test("the venue's staff get the reviewer's note by mail", async (t) => {
  const { backend, venue } = await createTakedownScenario(t);

  const [mail] = await backend.listDocuments("mailQueue");

  assert.deepEqual([mail.to, mail.message.quote], [venue.staff.email, NOTE]);
});

test("a takedown is written to the audit log", async (t) => {
  const { backend, reviewer } = await createTakedownScenario(t);

  const [entry] = await backend.listDocuments("auditEntries");

  assert.deepEqual([entry.action, entry.reviewerUserId], ["offer_takedown", reviewer.userId]);
});

test("a second takedown is refused as already decided", async (t) => {
  const { backend, reviewer, input } = await createTakedownScenario(t);

  await assertRefusal(backend.call("takeDownOffer", reviewer, input), "already_decided");
});

test("staff cannot resume an offer that was taken down", async (t) => {
  const { backend, venue, input } = await createTakedownScenario(t);

  await assertRefusal(
    backend.call("setOfferStatus", venue.staff, { ...input, status: "published" }),
    "offer_taken_down"
  );
});

test("staff can publish the offer again by editing it", async (t) => {
  const { backend, venue, offer } = await createTakedownScenario(t);

  await createOffer(backend, venue, { ...offer, title: "Honest price" });

  const [catalog] = await backend.listDocuments("catalogVenues");
  assert.equal(catalog.offers[0].title, "Honest price");
});

test("only a reviewer can take an offer down", async (t) => {
  const { backend, venue, input } = await createTakedownScenario(t);

  await assertRefusal(backend.call("takeDownOffer", venue.staff, input), "permission_denied");
});
