import { DAY_MS } from "@fyraften/domain";
import { createStore } from "zustand/vanilla";
import { createQueueStorage } from "./createQueueStorage";

// By then the history holds the row.
const RECORDED_RETENTION_MS = 2 * DAY_MS;
const RETENTION_MS = 30 * DAY_MS;

/**
 * Holds the entries of every account on this phone, in memory and in secure storage. Its `store`
 * shows `{ entries, hasCorruptEntry }` for the current account only, oldest first.
 */
export function createQueueEntries(services) {
  const storage = createQueueStorage(services);
  const store = createStore(() => ({ entries: [], hasCorruptEntry: false }));
  const entryByClientId = new Map();
  let userId = null;
  let loadPromise;

  function listEntries() {
    return [...entryByClientId.values()].sort((a, b) => (a.redeemedAt < b.redeemedAt ? -1 : 1));
  }

  function publishEntries() {
    const isVisible = (entry) => entry.userId === userId && entry.status !== "sending";
    store.setState({ entries: listEntries().filter(isVisible) });
  }

  async function loadEntries() {
    const { entries, hasCorruptEntry } = await storage.loadEntries();
    entries.forEach((entry) => entryByClientId.set(entry.clientId, entry));
    store.setState({ hasCorruptEntry });
    publishEntries();
  }

  function waitForLoad() {
    loadPromise ??= loadEntries();
    return loadPromise;
  }

  async function removeEntries(predicate) {
    await waitForLoad();
    const clientIds = listEntries()
      .filter(predicate)
      .map((entry) => entry.clientId);
    clientIds.forEach((clientId) => entryByClientId.delete(clientId));
    publishEntries();
    await Promise.all(clientIds.map(storage.removeEntry));
  }

  function isExpired(entry) {
    const ageMs = services.clock.getNow() - new Date(entry.redeemedAt);
    if (!isAcknowledged(entry)) return entry.userId !== userId && ageMs > RETENTION_MS;
    return ageMs > (entry.status === "recorded" ? RECORDED_RETENTION_MS : RETENTION_MS);
  }

  return {
    store,
    waitForLoad,
    removeEntries,
    getUserId: () => userId,

    setUserId(nextUserId) {
      userId = nextUserId;
      publishEntries();
      return removeEntries(isExpired);
    },

    /**
     * Adds `entry` as "sending", which hides it. It is stored as "queued", so a restart resends it.
     * Resolves to whether it was stored.
     */
    async addEntry(entry) {
      await waitForLoad();
      if (!storage.hasFreeSlot()) {
        const oldestEntry = listEntries().find(isAcknowledged);
        await removeEntries((candidate) => candidate === oldestEntry);
      }
      entryByClientId.set(entry.clientId, { ...entry, status: "sending" });
      return storage.saveEntry({ ...entry, status: "queued" });
    },

    /** Does nothing when the entry has been removed, so a late answer cannot bring it back. */
    async updateEntry(clientId, changes) {
      if (!entryByClientId.has(clientId)) return;
      const entry = { ...entryByClientId.get(clientId), ...changes };
      entryByClientId.set(clientId, entry);
      publishEntries();
      await storage.saveEntry(entry);
    },

    removeCorruptEntries() {
      store.setState({ hasCorruptEntry: false });
      return storage.removeCorruptEntries();
    }
  };
}

/** Whether the server has answered `entry` and the member has seen the answer. */
export function isAcknowledged({ status, hasNotice }) {
  return (status === "recorded" || status === "refused") && !hasNotice;
}
