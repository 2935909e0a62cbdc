import { createMemoryStorage } from "@fyraften/dev/standIns/createMemoryStorage";
import { createCatalogStore } from "../../src/state/catalog/createCatalogStore";
import { createRecordStorage } from "../../src/state/storage/createRecordStorage";
import { buildCatalogVenue, buildCatalogVenues } from "../support/catalogBuilders";

/** Returns a server that holds `venues`, and a phone whose storage outlives `startApp`. */
function createPhoneAndServer(venues) {
  const storage = createMemoryStorage();
  const serverVenues = new Map(venues.map((venue) => [venue.id, venue]));
  const readServer = async ({ document, where, limit }) =>
    document
      ? serverVenues.get(document.split("/")[1])
      : [...serverVenues.values()]
          .filter((venue) => venue.catalogVersion > where[0][2])
          .sort((a, b) => a.catalogVersion - b.catalogVersion)
          .slice(0, limit);
  const read = jest.fn(readServer);

  async function startApp() {
    const userStorage = createRecordStorage({ storage, errorReporter: { reportError() {} } }, "");
    const store = createCatalogStore({ database: { read }, userStorage });
    await store.getState().restoreCatalog();
    const getVenues = () => store.getState().activeVenues;
    return { ...store.getState(), getVenues, getNames: () => getVenues().map(({ name }) => name) };
  }

  async function startAndSync() {
    const app = await startApp();
    await app.syncCatalog();
    return app;
  }

  const publish = (venue) => serverVenues.set(venue.id, venue);
  return { storage, read, readServer, publish, startApp, startAndSync };
}

test("a sync asks only for versions above the highest stored one", async () => {
  const { read, startAndSync } = createPhoneAndServer(buildCatalogVenues(3));
  await startAndSync();

  await startAndSync();

  expect(read.mock.lastCall[0].where).toEqual([["catalogVersion", ">", 3]]);
});

test("a sync that finds nothing new keeps the venue list's identity", async () => {
  const app = await createPhoneAndServer(buildCatalogVenues(3)).startAndSync();
  const venues = app.getVenues();

  await app.syncCatalog();

  expect(app.getVenues()).toBe(venues);
});

test("a deactivated venue is gone after a sync and a restart", async () => {
  const { publish, startApp, startAndSync } = createPhoneAndServer(buildCatalogVenues(2));
  await startAndSync();
  publish(buildCatalogVenue(1, { active: false, catalogVersion: 3 }));

  await startAndSync();

  expect((await startApp()).getNames()).toEqual(["Venue 2"]);
});

test("a deactivated venue is remembered as inactive after a restart", async () => {
  const venues = [buildCatalogVenue(1, { active: false }), buildCatalogVenue(2)];
  const { startApp, startAndSync } = createPhoneAndServer(venues);
  await startAndSync();

  const app = await startApp();

  expect(app.inactiveVenueIds).toEqual(["venue-1"]);
});

test.each([
  ["a venue that is not JSON", "catalog/venue/venue-2", '{"formatVersion":1,"val'],
  ["a venue of the wrong shape", "catalog/venue/venue-2", '{"formatVersion":1,"value":{"id":2}}'],
  ["a venue in an unknown format", "catalog/venue/venue-2", '{"formatVersion":99,"value":{}}'],
  ["a manifest of the wrong shape", "catalog/manifest", '{"formatVersion":1,"value":7}']
])("the next sync repairs %s", async (_, key, text) => {
  const { storage, startAndSync } = createPhoneAndServer(buildCatalogVenues(3));
  await startAndSync();
  await storage.setItem(key, text);

  const app = await startAndSync();

  expect(app.getNames()).toEqual(["Venue 1", "Venue 2", "Venue 3"]);
});

test("a change that full storage refused is fetched again after a restart", async () => {
  const { storage, publish, startAndSync } = createPhoneAndServer(buildCatalogVenues(1));
  const app = await startAndSync();
  publish(buildCatalogVenue(1, { name: "Renamed", catalogVersion: 2 }));
  jest.spyOn(storage, "multiSet").mockRejectedValueOnce(new Error("disk is full"));
  await app.syncCatalog();

  const restartedApp = await startAndSync();

  expect(restartedApp.getNames()).toEqual(["Renamed"]);
});

test("refreshing one venue does not make the next sync skip another", async () => {
  const { publish, startAndSync } = createPhoneAndServer(buildCatalogVenues(1));
  const app = await startAndSync();
  publish(buildCatalogVenue(2));
  publish(buildCatalogVenue(1, { catalogVersion: 3 }));
  await app.refreshVenue("venue-1");

  const restartedApp = await startAndSync();

  expect(restartedApp.getNames()).toEqual(["Venue 1", "Venue 2"]);
});

test("a late response never replaces a newer copy", async () => {
  const { read, startAndSync } = createPhoneAndServer([buildCatalogVenue(2)]);
  const app = await startAndSync();
  read.mockResolvedValueOnce(buildCatalogVenue(2, { name: "Old name", catalogVersion: 1 }));

  await app.refreshVenue("venue-2");

  expect(app.getNames()).toEqual(["Venue 2"]);
});

test("an interrupted first sync resumes after its last page", async () => {
  const { read, readServer, startAndSync } = createPhoneAndServer(buildCatalogVenues(150));
  read.mockImplementationOnce(readServer).mockRejectedValueOnce(new Error("no signal"));
  await expect(startAndSync()).rejects.toThrow("no signal");
  read.mockClear();

  const app = await startAndSync();

  expect(read).toHaveBeenCalledTimes(1);
  expect(app.getVenues()).toHaveLength(150);
});
