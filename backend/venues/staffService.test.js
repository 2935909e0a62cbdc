import assert from "node:assert/strict";
import test from "node:test";
import { randomUUID } from "node:crypto";
import { changeAccess, createAccount } from "@fyraften/dev/fixtures/accountFixtures.js";
import { addColleague, createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import {
  MAX_DAILY_INVITATION_COUNT,
  MAX_STAFF_COUNT,
  MAX_VENUE_COUNT_PER_ACCOUNT,
  getClaims
} from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { listQueuedMail } from "../tests/listQueuedMail.js";
import { setDailyCount } from "../tests/setDailyCount.js";

const MAX_CUSTOM_CLAIMS_BYTES = 1000;
const FULL_VENUE_IDS = Array.from({ length: MAX_VENUE_COUNT_PER_ACCOUNT }, () => randomUUID());

async function createVenueScenario(t) {
  const backend = createTestBackend(t);
  const venue = await createVenue(backend, { name: "Bar Lanterne" });
  const removeStaff = (caller, { userId }) =>
    backend.call("removeStaff", caller, { venueId: venue.venueId, staffUserId: userId });
  return { backend, venue, removeStaff };
}

test("an invited colleague is told by mail", async (t) => {
  const { backend, venue } = await createVenueScenario(t);

  const colleague = await addColleague(backend, venue);

  const [mail] = await listQueuedMail(backend, colleague);
  assert.equal(mail.subject, "You have been added to Bar Lanterne on Fyraften");
});

test("someone on the staff cannot be invited again", async (t) => {
  const { backend, venue } = await createVenueScenario(t);

  const invitation = addColleague(backend, venue, { email: venue.staff.email.toUpperCase() });

  await assertRefusal(invitation, "already_staff", { field: "email" });
});

test("an invitation to a full staff list is refused and creates no account", async (t) => {
  const { backend, venue } = await createVenueScenario(t);
  await backend.database.runBulkWrite((store) => {
    for (let index = 1; index < MAX_STAFF_COUNT; index += 1) {
      store.set(`venues/${venue.venueId}/staff/user${index}`, { email: `${index}@fyraften.test` });
    }
  });

  await assertRefusal(addColleague(backend, venue), "staff_limit_reached");

  assert.equal((await backend.listDocuments("users")).length, 1);
});

test("invitations stop at the daily limit", async (t) => {
  const { backend, venue } = await createVenueScenario(t);
  await setDailyCount(backend, {
    action: "inviteStaff",
    userId: venue.staff.userId,
    count: MAX_DAILY_INVITATION_COUNT - 1
  });

  await addColleague(backend, venue);

  await assertRefusal(addColleague(backend, venue), "invitation_limit_reached");
});

test("an account with the most venues allowed cannot be invited to another", async (t) => {
  const { backend, venue } = await createVenueScenario(t);
  const account = await createAccount(backend);
  await changeAccess(backend, account, { venueIds: FULL_VENUE_IDS });

  await assertRefusal(addColleague(backend, venue, account), "venue_limit_reached");
});

test("the claims of an account with the most venues allowed fit in a token", () => {
  const claims = getClaims({
    role: "venue_staff",
    memberStatus: "suspended",
    venueIds: FULL_VENUE_IDS
  });

  assert.ok(Buffer.byteLength(JSON.stringify(claims)) < MAX_CUSTOM_CLAIMS_BYTES);
});

test("a removed colleague keeps her other venue", async (t) => {
  const { backend, venue, removeStaff } = await createVenueScenario(t);
  const otherVenue = await createVenue(backend);
  await addColleague(backend, venue, otherVenue.staff);

  await removeStaff(venue.staff, otherVenue.staff);

  const { claims } = await backend.captureClaims(otherVenue.staff);
  assert.deepEqual(claims.venueIds, [otherVenue.venueId]);
});

test("the last staff member cannot be removed", async (t) => {
  const { venue, removeStaff } = await createVenueScenario(t);

  await assertRefusal(removeStaff(venue.staff, venue.staff), "last_staff_member");
});

test("two colleagues who leave at the same moment leave one behind", async (t) => {
  const { backend, venue, removeStaff } = await createVenueScenario(t);
  const colleague = await addColleague(backend, venue);

  await Promise.allSettled([
    removeStaff(colleague, colleague),
    removeStaff(venue.staff, venue.staff)
  ]);

  assert.equal((await backend.listDocuments(`venues/${venue.venueId}/staff`)).length, 1);
});
