import assert from "node:assert/strict";
import test from "node:test";
import { randomUUID } from "node:crypto";
import { createMember, createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { buildVenueDetails } from "@fyraften/dev/fixtures/venueFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { listQueuedMail } from "../tests/listQueuedMail.js";

async function createReviewerScenario(t) {
  const backend = createTestBackend(t);
  const reviewer = await createReviewer(backend);
  const createVenue = (fields) =>
    backend.call("createVenue", reviewer, {
      ...buildVenueDetails(),
      name: "Bar Lanterne",
      managerEmail: "asta@fyraften.test",
      ...fields
    });
  return { backend, createVenue };
}

test("a new venue's manager is invited by mail at her normalised address", async (t) => {
  const { backend, createVenue } = await createReviewerScenario(t);

  await createVenue({ managerEmail: " Asta@Fyraften.test " });

  const [mail] = await listQueuedMail(backend, { email: "asta@fyraften.test" });
  assert.equal(mail.subject, "Bar Lanterne is now a Fyraften partner");
});

test("a member who becomes a manager keeps her membership", async (t) => {
  const { backend, createVenue } = await createReviewerScenario(t);
  const member = await createMember(backend);

  const { venueId } = await createVenue({ managerEmail: member.email });

  const { claims } = await backend.captureClaims(member);
  assert.deepEqual(claims, { role: "venue_staff", memberStatus: "active", venueIds: [venueId] });
});

test("a new venue's catalog document holds only its public fields", async (t) => {
  const { backend, createVenue } = await createReviewerScenario(t);

  const { venueId } = await createVenue({ menuUrl: "barlanterne.example/menu" });

  assert.deepEqual(await backend.database.get(`catalogVenues/${venueId}`), {
    ...buildVenueDetails(),
    id: venueId,
    name: "Bar Lanterne",
    menuUrl: "https://barlanterne.example/menu",
    photoUrl: null,
    closedDates: [],
    active: true,
    offers: [],
    catalogVersion: 1
  });
});

test("a repeated call with one clientId creates one venue", async (t) => {
  const { backend, createVenue } = await createReviewerScenario(t);
  const clientId = randomUUID();

  await createVenue({ clientId });
  await createVenue({ clientId });

  assert.equal((await backend.listDocuments("venues")).length, 1);
});

test("invalid details are refused with the field named", async (t) => {
  const { createVenue } = await createReviewerScenario(t);
  const cases = [
    ["name", { name: "  " }],
    ["kind", { kind: "nightclub" }],
    ["lat", { lat: 56.1572, lng: 10.2107 }],
    ["lng", { lng: "12.55" }],
    ["neighbourhood", { neighbourhood: "vesterbro" }],
    ["cuisines", { cuisines: [] }],
    ["menuUrl", { menuUrl: "javascript:alert(1)" }],
    ["managerEmail", { managerEmail: "asta" }]
  ];

  for (const [field, fields] of cases) {
    await assertRefusal(createVenue(fields), "invalid_input", { field });
  }
});
