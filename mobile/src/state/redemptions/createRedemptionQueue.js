import { formatDiscount, getEstimatedSavingDkk } from "@fyraften/domain";
import { RequestError } from "../../utils/RequestError";
import { createQueueEntries, isAcknowledged } from "./createQueueEntries";
import { createQueueSender } from "./createQueueSender";
import { sendEntry } from "./sendEntry";

/**
 * The phone's confirmations. An entry is "queued" until the server answers, then "recorded" or
 * "refused" and without its PIN. `hasNotice` marks an answer that the member has not seen.
 */
export function createRedemptionQueue(services) {
  const queueEntries = createQueueEntries(services);
  const sender = createQueueSender(services, queueEntries);

  /** Resolves to the recorded or queued entry, or rejects with a RequestError and keeps nothing. */
  async function confirmOffer({ venue, offer, pin }) {
    const entry = {
      clientId: services.createUuid(),
      userId: queueEntries.getUserId(),
      venueId: venue.id,
      offerId: offer.id,
      venueName: venue.name,
      offerTitle: offer.title,
      discountText: formatDiscount(offer),
      estSavingDkk: getEstimatedSavingDkk(offer) ?? 0,
      redeemedAt: services.clock.getNow().toISOString(),
      pin,
      reason: null,
      hasNotice: false
    };
    const isStored = await queueEntries.addEntry(entry);
    const { result, refusal } = await sendEntry(services, entry, { isQueued: false });

    if (refusal || (!result && !isStored)) {
      await queueEntries.removeEntries(({ clientId }) => clientId === entry.clientId);
      throw (
        refusal ?? new RequestError("queue_unavailable", "the entry was neither sent nor stored")
      );
    }
    const changes = result ? { ...result, status: "recorded", pin: null } : { status: "queued" };
    await queueEntries.updateEntry(entry.clientId, changes);
    if (!result) sender.flushEntries();
    return { ...entry, ...changes, pin: null };
  }

  return {
    store: queueEntries.store,
    startSending: sender.startSending,
    flushEntries: sender.flushEntries,
    confirmOffer,

    /** Shows and sends only the entries of `userId`, which is null while signed out. */
    setUserId: (userId) => queueEntries.setUserId(userId).then(sender.flushEntries),

    dismissNotice: (clientId) => queueEntries.updateEntry(clientId, { hasNotice: false }),

    removeCorruptEntries: queueEntries.removeCorruptEntries,

    removeAcknowledgedEntries: () => queueEntries.removeEntries(isAcknowledged),

    /** Removes every entry of `userId`, unsent ones included. */
    discardEntries: (userId) => queueEntries.removeEntries((entry) => entry.userId === userId)
  };
}
