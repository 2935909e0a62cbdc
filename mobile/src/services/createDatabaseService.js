import {
  collection,
  doc,
  documentId,
  endAt,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  startAfter,
  Timestamp,
  where
} from "firebase/firestore";
import { applyTimeout } from "../utils/applyTimeout";
import { RequestError } from "../utils/RequestError";

/**
 * Reads Firestore by descriptor: `{ document: path }`, or `{ collection: path, where?, orderBy?,
 * startAfter?, endAt?, limit? }` with `where` as `[field, operator, value]` rows and `orderBy` as
 * `[field, direction]` rows, in which "id" is the document id. A record is `{ id, ...fields }`
 * with each Timestamp as an ISO string; a descriptor gives an instant as a Date.
 */
export function createDatabaseService(firestore) {
  function buildReference(descriptor) {
    if (descriptor.document) return doc(firestore, descriptor.document);
    return query(collection(firestore, descriptor.collection), ...buildConstraints(descriptor));
  }

  return {
    // Offline, a listener emits an empty cached snapshot instead of an error, so only a snapshot
    // that the server has confirmed is passed on.
    subscribe: (descriptor, onData, onError) =>
      onSnapshot(
        buildReference(descriptor),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache) onData(convertSnapshot(snapshot));
        },
        (error) => onError(convertError(error))
      ),

    async read(descriptor) {
      const readFromServer = descriptor.document ? getDocFromServer : getDocsFromServer;
      return convertSnapshot(await awaitRequest(readFromServer(buildReference(descriptor))));
    },

    count: async (descriptor) =>
      (await awaitRequest(getCountFromServer(buildReference(descriptor)))).data().count,

    /** Resolves when the server has stored `fields`; offline it stays pending until reconnection. */
    write: (path, fields) => setDoc(doc(firestore, path), fields).catch(throwConvertedError)
  };
}

function buildConstraints(descriptor) {
  const getField = (field) => (field === "id" ? documentId() : field);
  return [
    ...(descriptor.where ?? []).map(([field, ...test]) => where(getField(field), ...test)),
    ...(descriptor.orderBy ?? []).map(([field, direction]) => orderBy(getField(field), direction)),
    descriptor.startAfter && startAfter(...descriptor.startAfter),
    descriptor.endAt && endAt(...descriptor.endAt),
    descriptor.limit && limit(descriptor.limit)
  ].filter(Boolean);
}

function convertSnapshot(snapshot) {
  if (snapshot.docs) return snapshot.docs.map(convertSnapshot);
  return snapshot.exists() ? { ...convertTimestamps(snapshot.data()), id: snapshot.id } : null;
}

function convertTimestamps(value) {
  if (value instanceof Timestamp) return value.toDate().toISOString();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== "object") return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, convertTimestamps(item)])
  );
}

function awaitRequest(request) {
  return applyTimeout(request.catch(throwConvertedError));
}

function throwConvertedError(error) {
  throw convertError(error);
}

function convertError(error) {
  const isRefusal = error.code === "permission-denied";
  return new RequestError(isRefusal ? "permission_denied" : "unavailable", error.message, {
    isRefusal
  });
}
