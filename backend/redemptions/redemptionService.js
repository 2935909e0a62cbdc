import {
  appendPinFailure,
  createInvalidInputError,
  DAY_MS,
  DomainError,
  getCopenhagenDate,
  getPinLockoutMs,
  isQueuedRedemption,
  MAX_PIN_ATTEMPT_COUNT,
  MAX_QUEUE_DURATION_MS
} from "@fyraften/domain";
import { createRedemptionRepository } from "../database/repositories/redemptionRepository.js";
import { findAccessRefusal, findOfferRefusal } from "./findRefusal.js";
import { isPinValid } from "./pinService.js";
import { writeRedemption } from "./writeRedemption.js";

const OFFER_USE_RETENTION_MS = MAX_QUEUE_DURATION_MS + DAY_MS;

export async function recordRedemption({ database, getHmacSecret, caller, input, now }) {
  const isQueued = isQueuedRedemption(input);
  const confirmation = {
    ...input,
    hmacSecret: getHmacSecret(),
    userId: caller.userId,
    isQueued,
    redeemedAt: isQueued ? new Date(now - input.queueDurationMs) : now,
    now
  };

  // A refusal that wrote something is returned, since throwing it would roll the write back.
  const { redemption, refusal } = await database.runTransaction((transaction) =>
    decideConfirmation(transaction, confirmation)
  );
  if (refusal) throw refusal;
  return { redeemedAt: redemption.redeemedAt.toISOString(), estSavingDkk: redemption.estSavingDkk };
}

async function decideConfirmation(transaction, confirmation) {
  const repository = createRedemptionRepository(transaction);
  const records = await repository.getConfirmationRecords(confirmation);
  if (records.redemption || records.refusal) return getStoredOutcome(records, confirmation);
  requireRecords(records, confirmation);

  const retryAfterMs = getPinLockoutMs(records.ledger.pinFailures, confirmation, confirmation.now);
  if (retryAfterMs > 0) {
    throw new DomainError("pin_locked", `PIN entry is locked for ${retryAfterMs} ms`, {
      retryAfterMs
    });
  }

  // Every wrong PIN is counted, whichever reason is given, which bounds the refusals that a venue sees.
  const pinRefusal = await checkPin(repository, records, confirmation);
  const refusal =
    findAccessRefusal(records, confirmation) ??
    pinRefusal ??
    findOfferRefusal(records, confirmation);
  if (refusal) {
    if (confirmation.isQueued)
      await repository.addRefusal(buildRefusalRow(records, confirmation, refusal));
    return { refusal };
  }

  await pruneOfferUses(repository, records, confirmation);
  const redemption = await writeRedemption(transaction, {
    ...records,
    ...confirmation,
    syncedAt: confirmation.now,
    isOffline: confirmation.isQueued
  });
  return { redemption };
}

function getStoredOutcome({ redemption, refusal }, { userId, clientId }) {
  if ((redemption ?? refusal).memberUserId !== userId) {
    throw createInvalidInputError("clientId", "That id is already in use.");
  }
  if (redemption) return { redemption };
  return { refusal: new DomainError(refusal.reason, `clientId ${clientId} was refused earlier`) };
}

function requireRecords({ user, member, venue, offer }, { venueId, offerId }) {
  if (!user || !member) throw new DomainError("permission_denied", "the caller has no member card");
  if (!venue || !offer)
    throw new DomainError("not_found", `venue ${venueId} has no offer ${offerId}`);
}

/** Returns null for a valid PIN. Otherwise counts the failure and returns its DomainError. */
async function checkPin(repository, { ledger, secret }, confirmation) {
  const { clientId, isQueued, redeemedAt, userId, now } = confirmation;
  // A wrong PIN whose answer was lost arrives again from the queue, and is not counted twice.
  if (isQueued && ledger.pinFailures.some((failure) => failure.clientId === clientId)) {
    return new DomainError("pin_incorrect", `the pin of clientId ${clientId} failed earlier`);
  }
  if (isPinValid({ ...confirmation, secret, queuedAt: isQueued ? redeemedAt : null })) return null;

  const pinFailures = appendPinFailure(ledger.pinFailures, confirmation, now);
  await repository.updateLedger(userId, { pinFailures });
  const retryAfterMs = getPinLockoutMs(pinFailures, confirmation, now);
  return new DomainError("pin_incorrect", "pin does not match the venue's PIN", {
    retryAfterMs,
    remainingAttemptCount:
      retryAfterMs > 0 ? 0 : MAX_PIN_ATTEMPT_COUNT - pinFailures.at(-1).attemptNumber
  });
}

function buildRefusalRow({ member, venue, offer }, { clientId, redeemedAt }, { reason }) {
  return {
    clientId,
    venueId: venue.id,
    venueName: venue.name,
    offerTitle: offer.title,
    memberUserId: member.userId,
    memberNumber: member.memberNumber,
    redeemedAt,
    date: getCopenhagenDate(redeemedAt),
    reason
  };
}

async function pruneOfferUses(repository, { ledger }, { userId, now }) {
  const firstDate = getCopenhagenDate(new Date(now - OFFER_USE_RETENTION_MS));
  const offerUses = ledger.offerUses.filter(({ date }) => date >= firstDate);
  if (offerUses.length < ledger.offerUses.length)
    await repository.updateLedger(userId, { offerUses });
}
