import { parseRecord, serializeRecord } from "../storage/recordFormat";

const STORAGE_KEY = "pinLocks";

/** Keeps `[{ offerId, lockedAtMs, durationMs }]`. After a failure the server's lockout still holds. */
export function createPinLockStorage({ secureStorage, errorReporter }) {
  return {
    async getLocks() {
      const locks = parseRecord(
        await secureStorage.getItem(STORAGE_KEY).catch(errorReporter.reportError)
      );
      return Array.isArray(locks) ? locks : [];
    },
    setLocks: (locks) =>
      secureStorage.setItem(STORAGE_KEY, serializeRecord(locks)).catch(errorReporter.reportError),
    removeLocks: () => secureStorage.removeItem(STORAGE_KEY).catch(errorReporter.reportError)
  };
}
