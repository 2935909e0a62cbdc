import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createAccount, createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { DAY_MS, MINUTE_MS } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createRedemptionScenario, WRONG_PIN } from "../tests/createRedemptionScenario.js";

const CONCURRENT_CALL_COUNT = 20;

async function enterWrongPins(confirmOffer, count, overrides) {
  for (let index = 0; index < count; index += 1) {
    await assertRefusal(confirmOffer({ pin: WRONG_PIN, ...overrides }), "pin_incorrect");
  }
}

test("the right PIN stores a row with what the venue's table shows", async (t) => {
  const { member, venue, offer, confirmOffer, listRows } = await createRedemptionScenario(t);

  const { clientId, redeemedAt } = await confirmOffer();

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
  const { confirmOffer, getCard } = await createRedemptionScenario(t);

  await confirmOffer();

  assert.equal((await getCard()).totalSavingDkk, 80);
});

test("a percent offer without an average spend stores a saving of 0", async (t) => {
  const { confirmOffer } = await createRedemptionScenario(t, {
    offerFields: { avgSpendDkk: null }
  });

  assert.equal((await confirmOffer()).estSavingDkk, 0);
});

test("the venue's daily total counts each use, and each member once", async (t) => {
  const { backend, venue, confirmOffer } = await createRedemptionScenario(t);

  await confirmOffer();
  await confirmOffer({ offer: await createOffer(backend, venue) });
  await confirmOffer({ member: await createMember(backend) });

  const [total] = await backend.listDocuments(`venues/${venue.venueId}/dailyTotals`);
  assert.deepEqual(
    [total.redemptionCount, total.totalSavingDkk, total.memberKeys.length],
    [3, 240, 2]
  );
});

test("the PIN 0042 keeps its leading zeros", async (t) => {
  const { confirmOffer } = await createRedemptionScenario(t, { venueFields: { pin: "0042" } });

  assert.equal((await confirmOffer({ pin: "0042" })).estSavingDkk, 80);
});

test("a wrong PIN is refused with the attempts that are left, and stores no row", async (t) => {
  const { confirmOffer, listRows } = await createRedemptionScenario(t);

  await assertRefusal(confirmOffer({ pin: WRONG_PIN }), "pin_incorrect", {
    remainingAttemptCount: 2
  });

  assert.deepEqual(await listRows(), []);
});

test("the third wrong PIN says how long the lockout lasts", async (t) => {
  const { confirmOffer } = await createRedemptionScenario(t);
  await enterWrongPins(confirmOffer, 2);

  await assertRefusal(confirmOffer({ pin: WRONG_PIN }), "pin_incorrect", {
    retryAfterMs: 5 * MINUTE_MS
  });
});

test("three wrong PINs lock out the right one for 5 minutes", async (t) => {
  const { backend, confirmOffer } = await createRedemptionScenario(t);
  await enterWrongPins(confirmOffer, 3);

  backend.clock.advance(4 * MINUTE_MS);
  await assertRefusal(confirmOffer(), "pin_locked");
  backend.clock.advance(MINUTE_MS);
  assert.equal((await confirmOffer()).estSavingDkk, 80);
});

test("wrong PINs under one clientId count towards the lockout", async (t) => {
  const { confirmOffer } = await createRedemptionScenario(t);

  await enterWrongPins(confirmOffer, 3, { clientId: randomUUID() });

  await assertRefusal(confirmOffer(), "pin_locked");
});

test("one member's lockout leaves the venue open to others", async (t) => {
  const { backend, confirmOffer } = await createRedemptionScenario(t);
  await enterWrongPins(confirmOffer, 3);

  assert.equal((await confirmOffer({ member: await createMember(backend) })).estSavingDkk, 80);
});

test("10 wrong PINs lock the member out of the venue beyond 5 minutes", async (t) => {
  const { backend, confirmOffer } = await createRedemptionScenario(t);
  for (let index = 0; index < 10; index += 1) {
    await enterWrongPins(confirmOffer, 1);
    backend.clock.advance(6 * MINUTE_MS);
  }

  await assertRefusal(confirmOffer(), "pin_locked");
});

test("a second use on the same day is refused", async (t) => {
  const { confirmOffer } = await createRedemptionScenario(t);
  await confirmOffer();

  await assertRefusal(confirmOffer(), "already_used_today");
});

test("the offer can be used again after midnight in Copenhagen", async (t) => {
  const { backend, confirmOffer, listRows } = await createRedemptionScenario(t);
  backend.clock.setNow("2027-01-15T22:55Z");
  await confirmOffer();
  backend.clock.setNow("2027-01-15T23:05Z");

  await confirmOffer();

  assert.deepEqual((await listRows()).map((row) => row.date).sort(), ["2027-01-15", "2027-01-16"]);
});

test("the ledger forgets a use that no queued entry can collide with", async (t) => {
  const { backend, confirmOffer } = await createRedemptionScenario(t);
  await confirmOffer();
  backend.clock.advance(9 * DAY_MS);

  await confirmOffer();

  const [{ offerUses }] = await backend.listDocuments("redemptionLedgers");
  assert.deepEqual(
    offerUses.map((use) => use.date),
    ["2027-01-24"]
  );
});

test("an offer outside its hours is refused", async (t) => {
  const schedules = [{ weekday: 5, startTime: "22:00", endTime: "02:00" }];
  const { confirmOffer } = await createRedemptionScenario(t, { offerFields: { schedules } });

  await assertRefusal(confirmOffer(), "offer_not_live");
});

test("a paused offer is refused", async (t) => {
  const { backend, venue, offer, confirmOffer } = await createRedemptionScenario(t);
  await createOffer(backend, venue, { offerId: offer.offerId, status: "paused" });

  await assertRefusal(confirmOffer(), "offer_not_live");
});

test("an unknown offer is not found", async (t) => {
  const { confirmOffer } = await createRedemptionScenario(t);

  await assertRefusal(confirmOffer({ offerId: "missing" }), "not_found");
});

test("another member's clientId is refused", async (t) => {
  const { backend, confirmOffer } = await createRedemptionScenario(t);
  const { clientId } = await confirmOffer();

  await assertRefusal(
    confirmOffer({ clientId, member: await createMember(backend) }),
    "invalid_input",
    {
      field: "clientId"
    }
  );
});

test("an entry of another account is refused", async (t) => {
  const { confirmOffer } = await createRedemptionScenario(t);

  await assertRefusal(confirmOffer({ memberUserId: "someone-else" }), "account_mismatch");
});

test("an applicant cannot confirm", async (t) => {
  const { backend, confirmOffer } = await createRedemptionScenario(t);

  await assertRefusal(confirmOffer({ member: await createAccount(backend) }), "permission_denied");
});

test("a suspended member with the token from before is refused at once", async (t) => {
  const { backend, member, confirmOffer, suspendMember } = await createRedemptionScenario(t);
  const memberWithOldToken = await backend.captureClaims(member);
  await suspendMember();

  await assertRefusal(confirmOffer({ member: memberWithOldToken }), "member_suspended");
});

test("20 concurrent calls with one clientId store one row and all get its result", async (t) => {
  const { confirmOffer, listRows, getCard } = await createRedemptionScenario(t);
  const clientId = randomUUID();

  const results = await Promise.all(
    Array.from({ length: CONCURRENT_CALL_COUNT }, () => confirmOffer({ clientId }))
  );

  assert.equal(new Set(results.map((result) => JSON.stringify(result))).size, 1);
  assert.equal((await listRows()).length, 1);
  assert.equal((await getCard()).totalSavingDkk, 80);
});

test("20 concurrent calls with different ids store one row and refuse the rest", async (t) => {
  const { confirmOffer, listRows } = await createRedemptionScenario(t);

  const results = await Promise.allSettled(
    Array.from({ length: CONCURRENT_CALL_COUNT }, () => confirmOffer())
  );

  const reasons = results.flatMap(({ reason: error }) => (error ? [error.details?.reason] : []));
  assert.deepEqual(reasons, Array(CONCURRENT_CALL_COUNT - 1).fill("already_used_today"));
  assert.equal((await listRows()).length, 1);
});
