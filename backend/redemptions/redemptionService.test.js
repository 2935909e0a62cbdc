import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createAccount, createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { DAY_MS, MINUTE_MS } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createRedemptionTest, WRONG_PIN } from "../tests/createRedemptionTest.js";

const CONCURRENT_CALL_COUNT = 20;

async function enterWrongPins(redeem, count, overrides) {
  for (let index = 0; index < count; index += 1) {
    await assertRefusal(redeem({ pin: WRONG_PIN, ...overrides }), "pin_incorrect");
  }
}

test("the right PIN stores a row with what the venue's table shows", async (t) => {
  const { member, venue, offer, redeem, listRows } = await createRedemptionTest(t);

  const { clientId, redeemedAt } = await redeem();

  assert.deepEqual(await listRows(), [
    {
      id: clientId,
      clientId,
      offerId: offer.offerId,
      venueId: venue.venueId,
      memberUserId: member.userId,
      memberNumber: member.memberNumber,
      offerTitle: offer.title,
      venueName: venue.name,
      discountText: "20% off",
      redeemedAt: new Date(redeemedAt),
      date: "2027-01-15",
      estSavingDkk: 80,
      isOffline: false,
      syncedAt: new Date(redeemedAt)
    }
  ]);
});

test("20% of an average spend of 400 adds 80 to the member's total", async (t) => {
  const { redeem, getCard } = await createRedemptionTest(t);

  await redeem();

  assert.equal((await getCard()).totalSavingDkk, 80);
});

test("a percent offer without an average spend stores a saving of 0", async (t) => {
  const { redeem } = await createRedemptionTest(t, { offerFields: { avgSpendDkk: null } });

  assert.equal((await redeem()).estSavingDkk, 0);
});

test("the venue's daily total counts each use, and each member once", async (t) => {
  const { backend, venue, redeem } = await createRedemptionTest(t);

  await redeem();
  await redeem({ offer: await createOffer(backend, venue) });
  await redeem({ member: await createMember(backend) });

  const [total] = await backend.listDocuments(`venues/${venue.venueId}/dailyTotals`);
  assert.deepEqual(
    [total.redemptionCount, total.totalSavingDkk, total.memberKeys.length],
    [3, 240, 2]
  );
});

test("the PIN 0042 keeps its leading zeros", async (t) => {
  const { redeem } = await createRedemptionTest(t, { venueFields: { pin: "0042" } });

  assert.equal((await redeem({ pin: "0042" })).estSavingDkk, 80);
});

test("a wrong PIN is refused with the attempts that are left, and stores no row", async (t) => {
  const { redeem, listRows } = await createRedemptionTest(t);

  await assertRefusal(redeem({ pin: WRONG_PIN }), "pin_incorrect", { remainingAttemptCount: 2 });

  assert.deepEqual(await listRows(), []);
});

test("the third wrong PIN says how long the lockout lasts", async (t) => {
  const { redeem } = await createRedemptionTest(t);
  await enterWrongPins(redeem, 2);

  await assertRefusal(redeem({ pin: WRONG_PIN }), "pin_incorrect", { retryAfterMs: 5 * MINUTE_MS });
});

test("three wrong PINs lock out the right one for 5 minutes", async (t) => {
  const { backend, redeem } = await createRedemptionTest(t);
  await enterWrongPins(redeem, 3);

  backend.clock.advance(4 * MINUTE_MS);
  await assertRefusal(redeem(), "pin_locked");
  backend.clock.advance(MINUTE_MS);
  assert.equal((await redeem()).estSavingDkk, 80);
});

test("wrong PINs under one clientId count towards the lockout", async (t) => {
  const { redeem } = await createRedemptionTest(t);

  await enterWrongPins(redeem, 3, { clientId: randomUUID() });

  await assertRefusal(redeem(), "pin_locked");
});

test("one member's lockout leaves the venue open to others", async (t) => {
  const { backend, redeem } = await createRedemptionTest(t);
  await enterWrongPins(redeem, 3);

  assert.equal((await redeem({ member: await createMember(backend) })).estSavingDkk, 80);
});

test("10 wrong PINs lock the member out of the venue beyond 5 minutes", async (t) => {
  const { backend, redeem } = await createRedemptionTest(t);
  for (let index = 0; index < 10; index += 1) {
    await enterWrongPins(redeem, 1);
    backend.clock.advance(6 * MINUTE_MS);
  }

  await assertRefusal(redeem(), "pin_locked");
});

test("a second use on the same day is refused", async (t) => {
  const { redeem } = await createRedemptionTest(t);
  await redeem();

  await assertRefusal(redeem(), "already_used_today");
});

test("the offer can be used again after midnight in Copenhagen", async (t) => {
  const { backend, redeem, listRows } = await createRedemptionTest(t);
  backend.clock.setNow("2027-01-15T22:55Z");
  await redeem();
  backend.clock.setNow("2027-01-15T23:05Z");

  await redeem();

  assert.deepEqual((await listRows()).map((row) => row.date).sort(), ["2027-01-15", "2027-01-16"]);
});

test("the ledger forgets a use that no queued entry can collide with", async (t) => {
  const { backend, redeem } = await createRedemptionTest(t);
  await redeem();
  backend.clock.advance(9 * DAY_MS);

  await redeem();

  const [{ offerUses }] = await backend.listDocuments("redemptionLedgers");
  assert.deepEqual(
    offerUses.map((use) => use.date),
    ["2027-01-24"]
  );
});

test("an offer outside its hours is refused", async (t) => {
  const schedules = [{ weekday: 5, startTime: "22:00", endTime: "02:00" }];
  const { redeem } = await createRedemptionTest(t, { offerFields: { schedules } });

  await assertRefusal(redeem(), "offer_not_live");
});

test("a paused offer is refused", async (t) => {
  const { backend, venue, offer, redeem } = await createRedemptionTest(t);
  await createOffer(backend, venue, { offerId: offer.offerId, status: "paused" });

  await assertRefusal(redeem(), "offer_not_live");
});

test("an unknown offer is not found", async (t) => {
  const { redeem } = await createRedemptionTest(t);

  await assertRefusal(redeem({ offerId: "missing" }), "not_found");
});

test("another member's clientId is refused", async (t) => {
  const { backend, redeem } = await createRedemptionTest(t);
  const { clientId } = await redeem();

  await assertRefusal(redeem({ clientId, member: await createMember(backend) }), "invalid_input", {
    field: "clientId"
  });
});

test("an entry of another account is refused", async (t) => {
  const { redeem } = await createRedemptionTest(t);

  await assertRefusal(redeem({ memberUserId: "someone-else" }), "account_mismatch");
});

test("an applicant cannot confirm", async (t) => {
  const { backend, redeem } = await createRedemptionTest(t);

  await assertRefusal(redeem({ member: await createAccount(backend) }), "permission_denied");
});

test("a suspended member with the token from before is refused at once", async (t) => {
  const { backend, member, redeem, suspendMember } = await createRedemptionTest(t);
  const memberWithOldToken = await backend.captureClaims(member);
  await suspendMember();

  await assertRefusal(redeem({ member: memberWithOldToken }), "member_suspended");
});

test("20 concurrent calls with one clientId store one row and all get its result", async (t) => {
  const { redeem, listRows, getCard } = await createRedemptionTest(t);
  const clientId = randomUUID();

  const results = await Promise.all(
    Array.from({ length: CONCURRENT_CALL_COUNT }, () => redeem({ clientId }))
  );

  assert.equal(new Set(results.map((result) => JSON.stringify(result))).size, 1);
  assert.equal((await listRows()).length, 1);
  assert.equal((await getCard()).totalSavingDkk, 80);
});

test("20 concurrent calls with different ids store one row and refuse the rest", async (t) => {
  const { redeem, listRows } = await createRedemptionTest(t);

  const results = await Promise.allSettled(
    Array.from({ length: CONCURRENT_CALL_COUNT }, () => redeem())
  );

  const reasons = results.flatMap(({ reason: error }) => (error ? [error.details?.reason] : []));
  assert.deepEqual(reasons, Array(CONCURRENT_CALL_COUNT - 1).fill("already_used_today"));
  assert.equal((await listRows()).length, 1);
});
