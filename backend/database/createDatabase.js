import { Timestamp } from "firebase-admin/firestore";
import { runTransaction } from "./runTransaction.js";

/**
 * Returns a store over `firestore`, plus runTransaction and runBulkWrite, whose callbacks get a
 * store of the same shape. A repository factory accepts any of the three.
 */
export function createDatabase(firestore) {
  const directReader = {
    get: (query) => query.get(),
    getAll: (...references) => firestore.getAll(...references)
  };

  return {
    ...createStore(firestore, directReader, (method, reference, ...args) =>
      reference[method](...args)
    ),

    /**
     * Every read must precede the first write. `callback` runs again after contention, and when
     * the precondition of one of its writes is stale.
     */
    runTransaction: (callback) =>
      runTransaction(firestore, (transaction) => {
        const queueWrite = (method, ...args) => void transaction[method](...args);
        return callback(createStore(firestore, transaction, queueWrite));
      }),

    /** Sends any number of writes in parallel, not atomically, after `callback` has queued them. */
    async runBulkWrite(callback) {
      const bulkWriter = firestore.bulkWriter({ throttling: false });
      const writes = [];
      await callback(
        createStore(firestore, directReader, (method, ...args) => void writes.push([method, args]))
      );
      await Promise.all([
        ...writes.map(([method, args]) => bulkWriter[method](...args)),
        bulkWriter.close()
      ]);
    }
  };
}

/** Returns `{ id, ...fields }` with each Timestamp as a Date, or null for a missing document. */
export function convertSnapshot(snapshot) {
  return snapshot.exists ? { ...convertTimestamps(snapshot.data()), id: snapshot.id } : null;
}

function createStore(firestore, reader, applyWrite) {
  async function getAll(paths) {
    if (paths.length === 0) return [];
    const snapshots = await reader.getAll(...paths.map((path) => firestore.doc(path)));
    return snapshots.map(convertSnapshot);
  }

  return {
    collection: (path) => firestore.collection(path),
    collectionGroup: (name) => firestore.collectionGroup(name),
    createId: () => firestore.collection("ids").doc().id,
    get: async (path) => (await getAll([path]))[0],
    getAll,
    // Takes no lock, even in a transaction.
    getUnlockedSnapshot: (path) => firestore.doc(path).get(),
    list: async (query) => (await reader.get(query)).docs.map(convertSnapshot),
    count: async (query) => (await reader.get(query.count())).data().count,
    create: (path, fields) => applyWrite("create", firestore.doc(path), fields),
    set: (path, fields) => applyWrite("set", firestore.doc(path), fields),
    merge: (path, fields) => applyWrite("set", firestore.doc(path), fields, { merge: true }),
    update: (path, ...args) => applyWrite("update", firestore.doc(path), ...args),
    delete: (path) => applyWrite("delete", firestore.doc(path))
  };
}

function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== "object") return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, convertTimestamps(item)])
  );
}
