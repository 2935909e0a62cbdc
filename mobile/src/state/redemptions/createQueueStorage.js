import * as v from "valibot";
import { parseRecord, serializeRecord } from "../storage/recordFormat";

// Secure storage cannot list its keys and suits only small values, so each entry has a numbered
// slot. Every change is then one atomic write, and a corrupt slot affects no other entry.
export const SLOT_COUNT = 32;
const SLOT_KEYS = Array.from({ length: SLOT_COUNT }, (_, index) => `redemptionQueue.${index}`);

const entrySchema = v.object({
  clientId: v.string(),
  userId: v.string(),
  venueId: v.string(),
  offerId: v.string(),
  venueName: v.string(),
  offerTitle: v.string(),
  discountText: v.string(),
  estSavingDkk: v.number(),
  redeemedAt: v.pipe(v.string(), v.isoTimestamp()),
  status: v.picklist(["queued", "recorded", "refused"]),
  pin: v.nullable(v.string()),
  reason: v.nullable(v.string()),
  hasNotice: v.boolean()
});

/** Keeps queue entries in secure storage. A failure is reported, and a write then gives false. */
export function createQueueStorage({ secureStorage, errorReporter }) {
  const keyByClientId = new Map();
  const freeKeys = [];
  const corruptKeys = [];
  let lastWrite = Promise.resolve();

  function enqueueWrite(write) {
    lastWrite = lastWrite.then(write).then(
      () => true,
      (error) => {
        errorReporter.reportError(error);
        return false;
      }
    );
    return lastWrite;
  }

  async function loadSlot(key) {
    try {
      const text = await secureStorage.getItem(key);
      if (text === null) return void freeKeys.push(key);

      const { success, output: entry } = v.safeParse(entrySchema, parseRecord(text));
      if (!success) return void corruptKeys.push(key);
      keyByClientId.set(entry.clientId, key);
      return entry;
    } catch (error) {
      // The slot may hold an entry, so it is left unused until the next start.
      errorReporter.reportError(error);
    }
  }

  async function clearSlot(key) {
    if (await enqueueWrite(() => secureStorage.removeItem(key))) freeKeys.push(key);
  }

  return {
    async loadEntries() {
      const entries = (await Promise.all(SLOT_KEYS.map(loadSlot))).filter(Boolean);
      return { entries, hasCorruptEntry: corruptKeys.length > 0 };
    },

    hasFreeSlot: () => freeKeys.length > 0,

    async saveEntry(entry) {
      const key = keyByClientId.get(entry.clientId) ?? freeKeys.shift();
      if (!key) return false;
      keyByClientId.set(entry.clientId, key);
      return enqueueWrite(() => secureStorage.setItem(key, serializeRecord(entry)));
    },

    async removeEntry(clientId) {
      const key = keyByClientId.get(clientId);
      if (keyByClientId.delete(clientId)) await clearSlot(key);
    },

    removeCorruptEntries: () => Promise.all(corruptKeys.splice(0).map(clearSlot))
  };
}
