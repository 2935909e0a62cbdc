import {
  DomainError,
  getCopenhagenDate,
  isOfferLive,
  MAX_QUEUE_DURATION_MS
} from "@fyraften/domain";

/** Returns the DomainError that refuses the confirmation regardless of its PIN, or null. */
export function findAccessRefusal({ user, member }, { queueDurationMs, isQueued, redeemedAt }) {
  if (queueDurationMs > MAX_QUEUE_DURATION_MS) {
    return new DomainError(
      "queue_entry_expired",
      `queueDurationMs ${queueDurationMs} exceeds ${MAX_QUEUE_DURATION_MS}`
    );
  }
  const isBeforeSuspension =
    isQueued && member.suspendedAt !== null && redeemedAt < member.suspendedAt;
  if (user.memberStatus !== "active" && !isBeforeSuspension) {
    return new DomainError("member_suspended", "redeemedAt is not earlier than suspendedAt");
  }
  return null;
}

/** Returns the DomainError with which the offer's rules refuse a confirmation, or null. */
export function findOfferRefusal({ ledger, venue, offer }, { isQueued, redeemedAt }) {
  // The phone's copy can be 7 days old, and the right PIN shows that the discount was given.
  const wasChangedRecently = [offer, venue].some(
    ({ updatedAt }) => redeemedAt - updatedAt < MAX_QUEUE_DURATION_MS
  );
  if (!(isQueued && wasChangedRecently) && !isOfferLive(offer, venue, redeemedAt)) {
    return new DomainError(
      "offer_not_live",
      `offer ${offer.id} is not live at ${redeemedAt.toISOString()}`
    );
  }

  const date = getCopenhagenDate(redeemedAt);
  const isUsed = ledger.offerUses.some(
    (use) => use.venueId === venue.id && use.offerId === offer.id && use.date === date
  );
  return isUsed
    ? new DomainError("already_used_today", `offer ${offer.id} was used on ${date}`)
    : null;
}
