import { DAY_MS, createInvalidInputError } from "@fyraften/domain";
import { createVenueRepository } from "../database/repositories/venueRepository.js";
import { createVenueSecretRepository } from "../database/repositories/venueSecretRepository.js";
import { getExistingVenue } from "./catalogService.js";
import { hashPin } from "./hashPin.js";

// An offline redemption can arrive 7 days late with the PIN that was valid when it was confirmed.
const PREVIOUS_PIN_RETENTION_MS = 7 * DAY_MS;
const MAX_PREVIOUS_PIN_COUNT = 100;

export function resetPin({ database, getHmacSecret, input, now }) {
  const { venueId, pin } = input;
  const pinHash = hashPin(getHmacSecret(), venueId, pin);

  return database.runTransaction(async (transaction) => {
    const secrets = createVenueSecretRepository(transaction);
    const venue = await getExistingVenue(transaction, venueId);
    const secret = await secrets.getSecret(venueId);
    if (secret?.pinHash === pinHash) {
      if (!venue.isPinResetSuggested) return;
      throw createInvalidInputError("pin", "That is your current PIN. Choose a new one.");
    }

    await secrets.setSecret(venueId, {
      pinHash,
      previousPins: secret ? getPreviousPins(secret, now) : []
    });
    await createVenueRepository(transaction).updateVenue(venueId, {
      hasPin: true,
      isPinResetSuggested: false
    });
  });
}

function getPreviousPins({ pinHash, previousPins }, now) {
  return [...previousPins, { pinHash, replacedAt: now }]
    .filter(({ replacedAt }) => now - replacedAt <= PREVIOUS_PIN_RETENTION_MS)
    .slice(-MAX_PREVIOUS_PIN_COUNT);
}
