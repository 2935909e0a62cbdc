// The documents that the app listens to before they exist.
const INITIALLY_MISSING_PATH = /^(eventAttendances|profileChanges)\/(.+)$/;

/**
 * Returns `database` with each listener on an initially missing document replaced by a query for
 * its id, which delivers the same data.
 *
 * When two commits overlap, the Firestore emulator can announce the later one's read time before it
 * sends the earlier one's document. For a document listener, but not for a query, the SDK records
 * the document as missing at that time and then ignores its creation as outdated.
 */
export function queryMissingDocumentsById(database) {
  function subscribeWithIdQuery(descriptor, onData, onError) {
    const [, collection, id] = descriptor.document?.match(INITIALLY_MISSING_PATH) ?? [];
    if (!collection) return database.subscribe(descriptor, onData, onError);

    const idQuery = { collection, where: [["id", "==", id]] };
    return database.subscribe(idQuery, ([record = null]) => onData(record), onError);
  }

  return { ...database, subscribe: subscribeWithIdQuery };
}
