import { createMemoryStorage } from "@fyraften/dev/standIns/createMemoryStorage";
import { DAY_MS } from "@fyraften/domain";
import { onlineManager, QueryClient, QueryObserver } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave
} from "@tanstack/react-query-persist-client";
import {
  createPersistOptions,
  MAX_STORED_CHARACTER_COUNT
} from "../../src/state/queries/createPersistOptions";
import { liveQueryOptions } from "../../src/state/queries/liveQueryOptions";
import { createRecordStorage } from "../../src/state/storage/createRecordStorage";
import { RequestError } from "../../src/utils/RequestError";

let storage;
let queryClient;

function getPersistOptions() {
  const errorReporter = { reportError() {} };
  return createPersistOptions(createRecordStorage({ storage, errorReporter }, "user/anna/"));
}

/** Observes a live query that has received `data`, and returns its listener's callbacks. */
async function observeQuery(path, data, options = { isStored: true }) {
  const listener = {};
  const database = {
    subscribe(descriptor, onData, onError) {
      Object.assign(listener, { onData, onError });
      return () => {};
    }
  };
  new QueryObserver(queryClient, {
    ...liveQueryOptions(database, { document: path }, options),
    retry: false
  }).subscribe(() => {});
  listener.onData(data);
  await jest.advanceTimersByTimeAsync(1);
  return listener;
}

const saveClient = () => persistQueryClientSave({ queryClient, ...getPersistOptions() });

async function restoreClient() {
  queryClient = new QueryClient();
  await persistQueryClientRestore({ queryClient, ...getPersistOptions() });
}

const getData = (path) => queryClient.getQueryData(["live", { document: path }]);

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  queryClient = new QueryClient();
});
afterEach(() => {
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

test("a stored query is restored after 60 days and is kept while unused", async () => {
  await observeQuery("members/anna", "card");
  await saveClient();
  jest.setSystemTime(Date.now() + 60 * DAY_MS);

  await restoreClient();
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(getData("members/anna")).toBe("card");
});

test("a stored query gets a listener after the phone's clock was set back", async () => {
  await observeQuery("members/anna", "old card");
  await saveClient();
  jest.setSystemTime(Date.now() - DAY_MS);
  await restoreClient();

  await observeQuery("members/anna", "new card");

  expect(getData("members/anna")).toBe("new card");
});

test("a query without isStored is not written", async () => {
  await observeQuery("friendships/feed", "visits", {});

  await saveClient();

  expect([...storage.entries.values()].join()).not.toContain("visits");
});

test("a failed listener keeps the stored copy", async () => {
  const listener = await observeQuery("members/anna", "card");
  listener.onError(new RequestError("unavailable", "connection lost"));

  await saveClient();
  await restoreClient();

  expect(getData("members/anna")).toBe("card");
});

test("permission-denied clears the stored copy", async () => {
  const listener = await observeQuery("members/anna", "card");
  listener.onError(new RequestError("permission_denied", "denied", { isRefusal: true }));

  await saveClient();
  await restoreClient();

  expect(getData("members/anna")).toBeUndefined();
});

test("a paused mutation's variables are not written", async () => {
  onlineManager.setOnline(false);
  const mutation = queryClient
    .getMutationCache()
    .build(queryClient, { mutationFn: async () => {} });
  mutation.execute({ pin: "2719" });
  await jest.advanceTimersByTimeAsync(1);

  await saveClient();

  expect(mutation.state.isPaused).toBe(true);
  expect([...storage.entries.values()].join()).not.toContain('"pin"');
});

test("past the size limit the oldest queries are dropped, but never the card", async () => {
  const largeText = "x".repeat(MAX_STORED_CHARACTER_COUNT * 0.4);
  await observeQuery("members/anna", largeText, { isStored: true, isEssential: true });
  await observeQuery("events/older", largeText);
  await observeQuery("events/newer", largeText);

  await saveClient();
  await restoreClient();

  const isRestored = (path) => getData(path) !== undefined;
  expect(["members/anna", "events/older", "events/newer"].map(isRestored)).toEqual([
    true,
    false,
    true
  ]);
});

test("a corrupt stored copy restores as an empty cache", async () => {
  storage.entries.set("user/anna/queries", '{"formatVersion":1,"value":{"time');

  await restoreClient();

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
