import { MAX_REPORTED_QUEUE_DURATION_MS, SECOND_MS } from "@fyraften/domain";
import { applyTimeout } from "../../utils/applyTimeout";
import { RequestError } from "../../utils/RequestError";

const SEND_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Calls recordRedemption for `entry`. Resolves to `{ result }`, to `{ refusal }`, or to `{}` when
 * there was no answer, in which case the server may or may not have recorded it.
 */
export async function sendEntry(services, entry, { isQueued }) {
  if (!services.connectivity.isOnline()) return {};
  try {
    return { result: await applyTimeout(callServer(services, entry, isQueued), SEND_TIMEOUT_MS) };
  } catch (error) {
    return error.isRefusal && error.reason !== "account_mismatch" ? { refusal: error } : {};
  }
}

async function callServer({ auth, clock, functions }, entry, isQueued) {
  // Refreshing an expired token can take long, so it is done before the duration is measured.
  const credentials = await applyTimeout(auth.getCredentials(), SEND_TIMEOUT_MS);
  if (credentials?.userId !== entry.userId) {
    throw new RequestError("unavailable", "the signed-in user is not entry.userId");
  }

  const { clientId, venueId, offerId, pin, userId, redeemedAt } = entry;
  const elapsedMs = clock.getNow() - new Date(redeemedAt);
  const queueDurationMs = Math.min(Math.max(elapsedMs, 0), MAX_REPORTED_QUEUE_DURATION_MS);
  return functions.call(
    "recordRedemption",
    { clientId, venueId, offerId, pin, memberUserId: userId, ...(isQueued && { queueDurationMs }) },
    { timeoutMs: SEND_TIMEOUT_MS }
  );
}
