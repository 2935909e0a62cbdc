import { parseRecord, serializeRecord } from "./recordFormat";

/**
 * Stores versioned JSON records under `prefix`. Each is a copy that the app can do without, so a
 * storage failure is reported and not thrown: a read gives nothing and a write resolves to false.
 */
export function createRecordStorage({ storage, errorReporter }, prefix) {
  let isDestroyed = false;

  async function runOperation(operation, failureResult) {
    try {
      return await operation();
    } catch (error) {
      errorReporter.reportError(error);
      return failureResult;
    }
  }

  async function listKeys(keyPrefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix + keyPrefix));
  }

  async function setRecords(entries) {
    if (isDestroyed) return false;
    if (entries.length === 0) return true;
    return runOperation(async () => {
      await storage.multiSet(entries.map(([key, value]) => [prefix + key, serializeRecord(value)]));
      return true;
    }, false);
  }

  return {
    getRecord: (key) =>
      runOperation(async () => parseRecord(await storage.getItem(prefix + key)), null),

    listRecords: (keyPrefix) =>
      runOperation(async () => {
        const entries = await storage.multiGet(await listKeys(keyPrefix));
        return entries.map(([, text]) => parseRecord(text)).filter((value) => value !== null);
      }, []),

    setRecord: (key, value) => setRecords([[key, value]]),

    /** `entries` holds `[key, value]` pairs. */
    setRecords,

    removeRecord: (key) => runOperation(() => storage.removeItem(prefix + key)),

    /** Removes every record and ignores later writes, such as a throttled one still in flight. */
    destroy() {
      isDestroyed = true;
      return runOperation(async () => {
        const keys = await listKeys("");
        if (keys.length > 0) await storage.multiRemove(keys);
      });
    }
  };
}
