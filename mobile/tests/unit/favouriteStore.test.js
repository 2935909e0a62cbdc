import { createMemoryStorage } from "@fyraften/dev/standIns/createMemoryStorage";
import { createFavouriteStore } from "../../src/state/catalog/createFavouriteStore";
import { createRecordStorage } from "../../src/state/storage/createRecordStorage";

function createPhoneAndServer(favouriteVenueIds) {
  const server = { favouriteVenueIds };
  const userStorage = createRecordStorage({ storage: createMemoryStorage() }, "");
  const database = {
    read: async () => ({ ...server }),
    write: jest.fn(async (_, fields) => void Object.assign(server, fields))
  };

  async function startApp() {
    const store = createFavouriteStore({ database, userStorage, userId: "freja" });
    await store.getState().restoreFavourites();
    return { ...store.getState(), getVenueIds: () => store.getState().venueIds };
  }
  return { server, database, startApp };
}

test("a change that was not sent survives a restart", async () => {
  const { server, startApp } = createPhoneAndServer([]);
  (await startApp()).toggleFavourite("lanterne");

  await (await startApp()).syncFavourites();

  expect(server.favouriteVenueIds).toEqual(["lanterne"]);
});

test("a sync keeps what another phone added", async () => {
  const { server, startApp } = createPhoneAndServer(["lanterne"]);
  const app = await startApp();
  await app.syncFavourites();
  server.favouriteVenueIds = ["lanterne", "surdej"];
  app.toggleFavourite("lanterne");

  await app.syncFavourites();

  expect(server.favouriteVenueIds).toEqual(["surdej"]);
});

test("a change that is undone during its write stays undone", async () => {
  const { database, startApp } = createPhoneAndServer([]);
  const app = await startApp();
  app.toggleFavourite("lanterne");
  database.write.mockImplementationOnce(async () => app.toggleFavourite("lanterne"));

  await app.syncFavourites();

  expect(app.getVenueIds()).toEqual([]);
});

test("a sync without changes writes nothing", async () => {
  const { database, startApp } = createPhoneAndServer(["lanterne"]);

  await (await startApp()).syncFavourites();

  expect(database.write).not.toHaveBeenCalled();
});

test("favourite number 201 is refused", async () => {
  const venueIds = Array.from({ length: 200 }, (_, index) => `venue-${index}`);
  const app = await createPhoneAndServer(venueIds).startApp();
  await app.syncFavourites();

  expect(app.toggleFavourite("lanterne")).toBe(false);
  expect(app.getVenueIds()).toEqual(venueIds);
});
