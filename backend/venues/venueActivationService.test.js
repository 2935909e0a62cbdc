import assert from "node:assert/strict";
import test from "node:test";
import { createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { addColleague, createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { listQueuedMail } from "../tests/listQueuedMail.js";

async function createDeactivatedVenueScenario(t) {
  const backend = createTestBackend(t);
  const reviewer = await createReviewer(backend);
  const venue = await createVenue(backend);
  const { venueId } = venue;
  await backend.call("deactivateVenue", reviewer, { venueId, note: "Closed for rebuilding." });
  return {
    backend,
    reviewer,
    venue,
    isActiveInCatalog: async () => (await backend.database.get(`catalogVenues/${venueId}`)).active,
    reactivateVenue: () => backend.call("reactivateVenue", reviewer, { venueId })
  };
}

test("a deactivated venue is inactive in the catalog", async (t) => {
  const { isActiveInCatalog } = await createDeactivatedVenueScenario(t);

  assert.equal(await isActiveInCatalog(), false);
});

test("a reactivated venue is active in the catalog", async (t) => {
  const { isActiveInCatalog, reactivateVenue } = await createDeactivatedVenueScenario(t);

  await reactivateVenue();

  assert.equal(await isActiveInCatalog(), true);
});

test("the staff of a deactivated venue get the reviewer's note", async (t) => {
  const { backend, venue } = await createDeactivatedVenueScenario(t);

  const [mail] = await listQueuedMail(backend, venue.staff);

  assert.equal(mail.quote, "Closed for rebuilding.");
});

test("a venue without staff cannot be reactivated", async (t) => {
  const { backend, venue, reactivateVenue } = await createDeactivatedVenueScenario(t);
  await backend.database.delete(`venues/${venue.venueId}/staff/${venue.staff.userId}`);

  await assertRefusal(reactivateVenue(), "venue_has_no_staff");
});

test("a reviewer cannot reactivate a venue where she is staff", async (t) => {
  const { backend, reviewer, venue, reactivateVenue } = await createDeactivatedVenueScenario(t);
  await addColleague(backend, venue, reviewer);

  await assertRefusal(reactivateVenue(), "self_review_forbidden");
});
