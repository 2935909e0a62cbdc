import { FieldValue } from "firebase-admin/firestore";

export function createCounterRepository(store) {
  return {
    /**
     * Returns `{ nextValue, writeIncrement }`. The counter is read without a lock and written under
     * a precondition: transactions that each held a read lock would block each other's write.
     */
    async prepareIncrement(name) {
      const snapshot = await readCounter(store, `counters/${name}`);
      const nextValue = snapshot.get("value") + 1;
      const precondition = { lastUpdateTime: snapshot.updateTime };
      return {
        nextValue,
        writeIncrement: () => store.update(`counters/${name}`, { value: nextValue }, precondition)
      };
    }
  };
}

// A precondition needs an existing document. Adding 0 creates one and changes no existing value.
async function readCounter(store, path) {
  const snapshot = await store.getUnlockedSnapshot(path);
  if (snapshot.exists) return snapshot;

  await snapshot.ref.set({ value: FieldValue.increment(0) }, { merge: true });
  return store.getUnlockedSnapshot(path);
}
