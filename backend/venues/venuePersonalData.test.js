import assert from "node:assert/strict";
import test from "node:test";
import { createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import {
  addColleague,
  createPartnerRequest,
  createVenue
} from "@fyraften/dev/fixtures/venueFixtures.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { listQueuedMail } from "../tests/listQueuedMail.js";
import { eraseVenueData, exportVenueData } from "./venuePersonalData.js";

async function createManagerScenario(t) {
  const backend = createTestBackend(t);
  const venue = await createVenue(backend, { name: "Bar Lanterne" });
  const context = { ...backend, userId: venue.staff.userId, now: backend.clock.getNow() };
  return { backend, venue, context };
}

test("the export lists a person's venues and partner requests", async (t) => {
  const { backend, venue, context } = await createManagerScenario(t);
  await createPartnerRequest(backend, { requester: venue.staff, name: "Morgenfrue" });

  const { staffRoles, partnerRequests } = await exportVenueData(context);

  assert.deepEqual(
    staffRoles.map(({ venueName }) => venueName),
    ["Bar Lanterne"]
  );
  assert.deepEqual(
    partnerRequests.map(({ name }) => name),
    ["Morgenfrue"]
  );
});

test("erasing leaves no staff role or partner request", async (t) => {
  const { backend, venue, context } = await createManagerScenario(t);
  await createPartnerRequest(backend, { requester: venue.staff });

  await eraseVenueData(context);

  assert.deepEqual(await exportVenueData(context), { staffRoles: [], partnerRequests: [] });
});

test("a venue stays active while a colleague remains", async (t) => {
  const { backend, venue, context } = await createManagerScenario(t);
  await addColleague(backend, venue);

  await eraseVenueData(context);

  assert.equal((await backend.database.get(`catalogVenues/${venue.venueId}`)).active, true);
});

test("erasing the last staff member deactivates the venue", async (t) => {
  const { backend, venue, context } = await createManagerScenario(t);

  await eraseVenueData(context);

  assert.equal((await backend.database.get(`catalogVenues/${venue.venueId}`)).active, false);
});

test("reviewers are told once that a venue has no staff, even when the erasure is repeated", async (t) => {
  const { backend, context } = await createManagerScenario(t);
  const reviewer = await createReviewer(backend);

  await eraseVenueData(context);
  await eraseVenueData(context);

  const mail = await listQueuedMail(backend, reviewer);
  assert.deepEqual(
    mail.map(({ subject }) => subject),
    ["Bar Lanterne has no staff left"]
  );
});
