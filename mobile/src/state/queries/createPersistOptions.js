import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";

const PERSIST_THROTTLE_MS = 250;
const MAX_STORED_QUERY_COUNT = 60;
// Android reads at most about 2 MB per entry, and a character can take more than one byte.
export const MAX_STORED_CHARACTER_COUNT = 900_000;

/** Keeps each query whose meta has `isStored` in `userStorage`, with no expiry. */
export function createPersistOptions(userStorage) {
  return {
    persister: createAsyncStoragePersister({
      key: "queries",
      storage: {
        getItem: userStorage.getRecord,
        setItem: userStorage.setRecord,
        removeItem: userStorage.removeRecord
      },
      serialize: limitStoredQueries,
      deserialize: (persistedClient) => persistedClient,
      throttleTime: PERSIST_THROTTLE_MS
    }),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      // The default would drop a query whose refetch failed.
      shouldDehydrateQuery: (query) => query.meta?.isStored && query.state.data !== undefined,
      // A mutation's variables can hold a PIN.
      shouldDehydrateMutation: () => false
    }
  };
}

function limitStoredQueries(persistedClient) {
  const queries = [];
  let characterCount = 0;
  for (const query of [...persistedClient.clientState.queries].sort(compareByPriority)) {
    const storedQuery = {
      ...query,
      state: { ...query.state, status: "success", error: null, fetchFailureReason: null }
    };
    const { length } = JSON.stringify(storedQuery);
    if (characterCount + length > MAX_STORED_CHARACTER_COUNT) continue;
    characterCount += length;
    if (queries.push(storedQuery) === MAX_STORED_QUERY_COUNT) break;
  }
  return { ...persistedClient, clientState: { mutations: [], queries } };
}

function compareByPriority(a, b) {
  const getRank = (query) => (query.meta.isEssential ? 1 : 0);
  return getRank(b) - getRank(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
}
