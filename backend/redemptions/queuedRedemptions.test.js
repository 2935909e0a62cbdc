import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createRedemptionScenario, WRONG_PIN } from "../tests/createRedemptionScenario.js";

const HOUR_AGO = { queueDurationMs: HOUR_MS };
const FRIDAY_NIGHT = [{ weekday: 5, startTime: "22:00", endTime: "02:00" }];

function resetPin(backend, { venueId, staff }, pin) {
  return backend.call("resetPin", staff, { venueId, pin });
}

test("a queued entry is dated back by queueDurationMs and marked offline", async (t) => {
  const { confirmOffer, listRows } = await createRedemptionScenario(t);

  await confirmOffer({ queueDurationMs: 21 * HOUR_MS });

  const [row] = await listRows();
  assert.deepEqual(
    [row.syncedAt - row.redeemedAt, row.date, row.isOffline],
    [21 * HOUR_MS, "2027-01-14", true]
  );
});

test("a queued entry counts on the day of its confirmation", async (t) => {
  const { backend, confirmOffer } = await createRedemptionScenario(t);
  await confirmOffer();
  backend.clock.advance(7 * DAY_MS);
  await confirmOffer();

  await assertRefusal(confirmOffer({ queueDurationMs: 7 * DAY_MS }), "already_used_today");
});

test("a queued wrong PIN is shown to the venue", async (t) => {
  const { member, confirmOffer, listRefusals } = await createRedemptionScenario(t);

  await assertRefusal(confirmOffer({ ...HOUR_AGO, pin: WRONG_PIN }), "pin_incorrect");

  const [refusal] = await listRefusals();
  assert.deepEqual([refusal.memberNumber, refusal.reason], [member.memberNumber, "pin_incorrect"]);
});

test("a queued wrong PIN is outside the venue's totals", async (t) => {
  const { backend, venue, confirmOffer } = await createRedemptionScenario(t);

  await assertRefusal(confirmOffer({ ...HOUR_AGO, pin: WRONG_PIN }), "pin_incorrect");

  assert.deepEqual(await backend.listDocuments(`venues/${venue.venueId}/dailyTotals`), []);
});

test("a queued wrong PIN counts once, however often it is resent", async (t) => {
  const { confirmOffer } = await createRedemptionScenario(t);
  const entry = { ...HOUR_AGO, clientId: randomUUID(), pin: WRONG_PIN };
  await assertRefusal(confirmOffer(entry), "pin_incorrect");
  await assertRefusal(confirmOffer(entry), "pin_incorrect");

  await assertRefusal(confirmOffer({ pin: WRONG_PIN }), "pin_incorrect", {
    remainingAttemptCount: 1
  });
});

test("a wrong PIN whose answer was lost counts once", async (t) => {
  const { confirmOffer } = await createRedemptionScenario(t);
  const entry = { clientId: randomUUID(), pin: WRONG_PIN };
  await assertRefusal(confirmOffer(entry), "pin_incorrect");
  await assertRefusal(confirmOffer({ ...entry, ...HOUR_AGO }), "pin_incorrect");

  await assertRefusal(confirmOffer({ pin: WRONG_PIN }), "pin_incorrect", {
    remainingAttemptCount: 1
  });
});

test("an entry that meets the lockout is recorded once the lockout ends", async (t) => {
  const { backend, confirmOffer } = await createRedemptionScenario(t);
  const entry = { ...HOUR_AGO, clientId: randomUUID() };
  for (let index = 0; index < 3; index += 1) await assert.rejects(confirmOffer({ pin: WRONG_PIN }));
  await assertRefusal(confirmOffer(entry), "pin_locked");

  backend.clock.advance(5 * MINUTE_MS);

  assert.equal((await confirmOffer(entry)).estSavingDkk, 80);
});

test("the previous PIN holds for an entry dated before the reset", async (t) => {
  const { backend, venue, confirmOffer } = await createRedemptionScenario(t);
  await resetPin(backend, venue, "8350");
  await resetPin(backend, venue, "6194");

  assert.equal((await confirmOffer(HOUR_AGO)).estSavingDkk, 80);
});

test("the previous PIN is refused for an entry dated after the reset", async (t) => {
  const { backend, venue, confirmOffer } = await createRedemptionScenario(t);
  await resetPin(backend, venue, "8350");
  backend.clock.advance(2 * HOUR_MS);

  await assertRefusal(confirmOffer(HOUR_AGO), "pin_incorrect");
});

test("an entry for an offer that was since paused and edited is recorded at the current terms", async (t) => {
  const { backend, venue, offer, confirmOffer } = await createRedemptionScenario(t);
  backend.clock.advance(30 * DAY_MS);
  await createOffer(backend, venue, {
    offerId: offer.offerId,
    status: "paused",
    discountValue: 10
  });

  assert.equal((await confirmOffer(HOUR_AGO)).estSavingDkk, 40);
});

test("an entry for a venue that was since deactivated is recorded", async (t) => {
  const { backend, venue, confirmOffer } = await createRedemptionScenario(t);
  backend.clock.advance(30 * DAY_MS);
  await backend.database.update(`venues/${venue.venueId}`, {
    active: false,
    updatedAt: backend.clock.getNow()
  });

  assert.equal((await confirmOffer(HOUR_AGO)).estSavingDkk, 80);
});

test("an entry outside the hours of a long-unchanged offer is refused", async (t) => {
  const { backend, confirmOffer } = await createRedemptionScenario(t, {
    offerFields: { schedules: FRIDAY_NIGHT }
  });
  backend.clock.setNow("2027-01-29T22:30+01:00");

  await assertRefusal(confirmOffer(HOUR_AGO), "offer_not_live");
});

test("an entry is checked against the hours at its confirmation, not at its arrival", async (t) => {
  const { backend, confirmOffer } = await createRedemptionScenario(t, {
    offerFields: { schedules: FRIDAY_NIGHT }
  });
  backend.clock.setNow("2027-01-30T02:30+01:00");

  assert.equal((await confirmOffer(HOUR_AGO)).estSavingDkk, 80);
});

test("a suspended member's entry from before the suspension is recorded", async (t) => {
  const { confirmOffer, suspendMember } = await createRedemptionScenario(t);
  await suspendMember();

  assert.equal((await confirmOffer(HOUR_AGO)).estSavingDkk, 80);
});

test("a suspended member's entry from after the suspension is refused", async (t) => {
  const { backend, confirmOffer, suspendMember } = await createRedemptionScenario(t);
  await suspendMember();
  backend.clock.advance(2 * HOUR_MS);

  await assertRefusal(confirmOffer(HOUR_AGO), "member_suspended");
});

test("an entry older than 7 days is refused", async (t) => {
  const { confirmOffer } = await createRedemptionScenario(t);

  await assertRefusal(confirmOffer({ queueDurationMs: 7 * DAY_MS + 1 }), "queue_entry_expired");
});

test("a recorded entry whose answer was lost gets its result even after 7 days", async (t) => {
  const { backend, confirmOffer } = await createRedemptionScenario(t);
  const result = await confirmOffer();
  backend.clock.advance(8 * DAY_MS);

  assert.deepEqual(
    await confirmOffer({ clientId: result.clientId, queueDurationMs: 8 * DAY_MS }),
    result
  );
});

test("a negative queueDurationMs is invalid", async (t) => {
  const { confirmOffer } = await createRedemptionScenario(t);

  await assertRefusal(confirmOffer({ queueDurationMs: -1 }), "invalid_input", {
    field: "queueDurationMs"
  });
});
