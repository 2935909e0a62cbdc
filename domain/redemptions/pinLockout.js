import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/durations.js";

export const MAX_PIN_ATTEMPT_COUNT = 3;
const PIN_LOCKOUT_MS = 5 * MINUTE_MS;
const MAX_DAILY_VENUE_PIN_FAILURE_COUNT = 10;
const MAX_DAILY_PIN_FAILURE_COUNT = 20;
// A wrong entry this long after the previous one starts a new set of attempts.
const ATTEMPT_RESET_MS = HOUR_MS;

// `failures` holds one member's `{ clientId, venueId, offerId, attemptNumber, failedAt }`, oldest
// first. `attempt` is `{ clientId, venueId, offerId }`.

/** Returns the time until `attempt` is allowed, or 0 when no lockout applies. */
export function getPinLockoutMs(failures, attempt, now) {
  const venueFailures = failures.filter(({ venueId }) => venueId === attempt.venueId);
  const lastFailure = getLastOfferFailure(failures, attempt);
  const getRemainingMs = (failure, durationMs) =>
    failure ? durationMs - (now - failure.failedAt) : 0;

  return Math.max(
    0,
    lastFailure?.attemptNumber === MAX_PIN_ATTEMPT_COUNT
      ? getRemainingMs(lastFailure, PIN_LOCKOUT_MS)
      : 0,
    getRemainingMs(venueFailures.at(-MAX_DAILY_VENUE_PIN_FAILURE_COUNT), DAY_MS),
    getRemainingMs(failures.at(-MAX_DAILY_PIN_FAILURE_COUNT), DAY_MS)
  );
}

/** Returns the failures of the last 24 hours, with `attempt` as the newest. */
export function appendPinFailure(failures, attempt, now) {
  const { clientId, venueId, offerId } = attempt;
  const lastFailure = getLastOfferFailure(failures, attempt);
  const isSameSet = lastFailure !== undefined && now - lastFailure.failedAt < ATTEMPT_RESET_MS;
  const attemptNumber = isSameSet ? (lastFailure.attemptNumber % MAX_PIN_ATTEMPT_COUNT) + 1 : 1;

  return [
    ...failures.filter(({ failedAt }) => now - failedAt < DAY_MS),
    { clientId, venueId, offerId, attemptNumber, failedAt: now }
  ];
}

function getLastOfferFailure(failures, attempt) {
  return failures
    .filter(({ venueId, offerId }) => venueId === attempt.venueId && offerId === attempt.offerId)
    .at(-1);
}
