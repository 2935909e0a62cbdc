import assert from "node:assert/strict";
import test from "node:test";
import { createMember, createUniqueEmail } from "@fyraften/dev/fixtures/accountFixtures.js";
import { buildEventFields, createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import {
  addColleague,
  buildVenueDetails,
  createVenue
} from "@fyraften/dev/fixtures/venueFixtures.js";
import { createTestJpeg } from "@fyraften/dev/fixtures/imageFixtures.js";
import { CALLABLE_DEFINITIONS } from "../callables/callableDefinitions.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";

const DATE_RANGE = { fromDate: "2027-01-20", toDate: "2027-01-21" };
// Any member calls it with a venueId; the venue's PIN is what authorises it.
const MEMBER_CALLABLE_NAMES = ["recordRedemption"];

/** Each builder returns a valid input, so that only the caller can be the cause of a refusal. */
const STAFF_INPUT_BUILDERS = {
  updateVenue: () => buildVenueDetails(),
  setVenuePhoto: () => ({ photoUrl: null }),
  setClosedDates: () => ({ ...DATE_RANGE, isClosed: true }),
  resetPin: () => ({ pin: "8305" }),
  verifyPin: () => ({ pin: "8305" }),
  inviteStaff: () => ({ email: createUniqueEmail() }),
  removeStaff: ({ colleague }) => ({ staffUserId: colleague.userId }),
  uploadImage: ({ base64 }) => ({ purpose: "venue_photo", base64 }),
  saveOffer: ({ offer }) => offer,
  setOfferStatus: ({ offer }) => ({ offerId: offer.offerId, status: "paused" }),
  exportRedemptionsCsv: () => DATE_RANGE,
  saveEvent: ({ backend }) => buildEventFields(backend),
  cancelEvent: ({ event }) => ({ eventId: event.eventId })
};

const REVIEWER_INPUT_BUILDERS = {
  createVenue: () => ({ ...buildVenueDetails(), managerEmail: createUniqueEmail() }),
  approvePartnerRequest: () => ({ requestId: "request" }),
  declinePartnerRequest: () => ({ requestId: "request", note: "No." }),
  deactivateVenue: () => ({ note: "No." }),
  reactivateVenue: () => ({}),
  takeDownOffer: ({ offer }) => ({ offerId: offer.offerId, note: "No." })
};

test("venue callables check their caller", async (t) => {
  const backend = createTestBackend(t);
  const venue = await createVenue(backend);
  const context = {
    backend,
    colleague: await addColleague(backend, venue),
    offer: await createOffer(backend, venue),
    event: await createEvent(backend, venue),
    base64: await createTestJpeg(backend)
  };
  const unauthorizedAccounts = {
    "another venue's staff": (await createVenue(backend)).staff,
    "a member": await createMember(backend),
    "a removed colleague with her old token": await createRemovedColleague(backend, venue)
  };

  function callAs(account, name, buildInput) {
    return backend.call(name, account, { ...buildInput(context), venueId: venue.venueId });
  }

  async function testRefusals(accounts, inputBuilders) {
    for (const [name, buildInput] of Object.entries(inputBuilders)) {
      for (const [label, account] of Object.entries(accounts)) {
        await t.test(`${name} refuses ${label}`, () =>
          assertRefusal(callAs(account, name, buildInput), "permission_denied")
        );
      }
    }
  }

  await testRefusals(unauthorizedAccounts, STAFF_INPUT_BUILDERS);
  await testRefusals(
    { ...unauthorizedAccounts, "the venue's staff": venue.staff },
    REVIEWER_INPUT_BUILDERS
  );
  for (const [name, buildInput] of Object.entries(STAFF_INPUT_BUILDERS)) {
    await t.test(`${name} admits the venue's staff`, () =>
      assert.doesNotReject(callAs(venue.staff, name, buildInput))
    );
  }
});

test("the tables above list every callable that takes a venueId", () => {
  const listedNames = Object.keys({ ...STAFF_INPUT_BUILDERS, ...REVIEWER_INPUT_BUILDERS });

  const missingNames = Object.entries(CALLABLE_DEFINITIONS)
    .filter(([, { schema }]) =>
      (schema.options ?? [schema]).some(({ entries }) => entries?.venueId)
    )
    .map(([name]) => name)
    .filter((name) => ![...listedNames, ...MEMBER_CALLABLE_NAMES].includes(name));

  assert.deepEqual(missingNames, []);
});

async function createRemovedColleague(backend, venue) {
  const colleague = await backend.captureClaims(await addColleague(backend, venue));
  await backend.call("removeStaff", venue.staff, {
    venueId: venue.venueId,
    staffUserId: colleague.userId
  });
  return colleague;
}
