import { isSameHmac } from "../auth/computeHmac.js";
import { createVenueSecretRepository } from "../database/repositories/venueSecretRepository.js";
import { hashPin } from "../venues/hashPin.js";

/** Counts no failure: the caller is the venue's staff, who can replace the PIN anyway. */
export async function verifyPin({ database, getHmacSecret, input }) {
  const secret = await createVenueSecretRepository(database).getSecret(input.venueId);
  return { isValid: isPinValid({ ...input, secret, hmacSecret: getHmacSecret() }) };
}

/** Accepts the current PIN and, given `queuedAt`, the PIN that was current at that instant. */
export function isPinValid({ hmacSecret, secret, venueId, pin, queuedAt = null }) {
  if (!secret) return false;
  const [replacedPin] = secret.previousPins
    .filter(({ replacedAt }) => queuedAt !== null && replacedAt > queuedAt)
    .sort((a, b) => a.replacedAt - b.replacedAt);

  const pinHash = hashPin(hmacSecret, venueId, pin);
  return [secret, replacedPin].some(
    (accepted) => accepted && isSameHmac(pinHash, accepted.pinHash)
  );
}
