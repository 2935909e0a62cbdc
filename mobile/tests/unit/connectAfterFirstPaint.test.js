import { connectAfterFirstPaint } from "../../src/services/connectAfterFirstPaint";
import { createBackendServices } from "../../src/services/createBackendServices";

const VENUE = { document: "catalogVenues/lanterne" };

function createDeferredServices() {
  const unsubscribe = jest.fn();
  const database = {
    read: async (descriptor) => descriptor,
    subscribe: jest.fn(() => unsubscribe)
  };
  const connectBackend = jest.fn(() => ({ database }));
  const splashScreen = { hide: jest.fn() };
  const services = connectAfterFirstPaint({ splashScreen, connectBackend });

  async function paintScreen() {
    services.splashScreen.hide();
    await jest.runAllTimersAsync();
  }
  return { services, connectBackend, database, unsubscribe, splashScreen, paintScreen };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a call before the first paint connects nothing", async () => {
  const { services, connectBackend } = createDeferredServices();

  services.database.read(VENUE);
  await jest.runAllTimersAsync();

  expect(connectBackend).not.toHaveBeenCalled();
});

test("the splash screen hides without waiting for the backend", () => {
  const { services, splashScreen } = createDeferredServices();

  services.splashScreen.hide();

  expect(splashScreen.hide).toHaveBeenCalled();
});

test("a call made before the first paint is answered after it", async () => {
  const { services, paintScreen } = createDeferredServices();
  const request = services.database.read(VENUE);

  await paintScreen();

  expect(await request).toBe(VENUE);
});

test("a later screen does not connect again", async () => {
  const { connectBackend, paintScreen } = createDeferredServices();
  await paintScreen();

  await paintScreen();

  expect(connectBackend).toHaveBeenCalledTimes(1);
});

test("a subscription cancelled before the first paint never starts", async () => {
  const { services, database, paintScreen } = createDeferredServices();
  services.database.subscribe(VENUE)();

  await paintScreen();

  expect(database.subscribe).not.toHaveBeenCalled();
});

test("a subscription that started at the first paint can be cancelled", async () => {
  const { services, unsubscribe, paintScreen } = createDeferredServices();
  const cancelSubscription = services.database.subscribe(VENUE);
  await paintScreen();

  cancelSubscription();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test("every member of the real backend services has a deferred one", () => {
  const { services } = createDeferredServices();

  for (const [name, service] of Object.entries(createBackendServices({ clients: {} }))) {
    expect(Object.keys(services[name]).sort()).toEqual(Object.keys(service).sort());
  }
});
