import { createMemoryStorage } from "@fyraften/dev/standIns/createMemoryStorage";
import { createSessionStore } from "../../src/state/session/createSessionStore";
import { createTestDevice } from "../support/createTestDevice";

const MEMBER_ACCESS = { role: "member", memberStatus: "active", venueIds: [] };
const VENUE = { id: "bar", name: "Bar Lanterne" };
const OFFER = { id: "beer", title: "Beer", discountType: "fixed", discountValue: 30 };

const waitUntilIdle = () => jest.advanceTimersByTimeAsync(1);

/** Starts a session store on an offline `device`. The test plays Auth and the user listener. */
async function startSession(device = createTestDevice(), { isAuthStarted = true } = {}) {
  const session = { device };
  device.connectivity.setOnline(false);
  const store = createSessionStore({
    ...device,
    auth: {
      subscribeToUserId(listener) {
        session.emitUserId = listener;
        return () => {};
      },
      getClaims: async () => session.access,
      signOut: async () => (isAuthStarted ? session.emitUserId(null) : new Promise(() => {}))
    },
    database: {
      subscribe(descriptor, onData) {
        session.emitUser = onData;
        return () => {};
      }
    }
  });
  store.getState().startSession();
  await waitUntilIdle();

  return Object.assign(session, {
    getState: store.getState,
    getEntries: () => store.getState().redemptionQueue.store.getState().entries,
    async setAccess(access) {
      session.access = access;
      session.emitUser(access);
      await waitUntilIdle();
    },
    async signIn(userId) {
      session.emitUserId(userId);
      await waitUntilIdle();
      await session.setAccess(MEMBER_ACCESS);
    }
  });
}

/** Returns a session in which Anna has a stored record and an unsent redemption. */
async function startUsedSession() {
  const session = await startSession();
  await session.signIn("anna");
  const { userStorage, redemptionQueue } = session.getState();
  await userStorage.setRecord("card", "Anna's card");
  await redemptionQueue.confirmOffer({ venue: VENUE, offer: OFFER, pin: "2719" });
  return session;
}

const getStoredText = ({ storage }) => [...storage.entries].join();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the stored session is shown although Auth has not started", async () => {
  const { device } = await startUsedSession();

  const session = await startSession(device);

  expect(session.getState()).toMatchObject({ status: "signedIn", account: { userId: "anna" } });
});

test.each(["{", '{"formatVersion":1,"value":{"account":null}}'])(
  "the session record %s starts signed out",
  async (text) => {
    const storage = createMemoryStorage(new Map([["device/session", text]]));

    const session = await startSession(createTestDevice({ storage }));

    expect(session.getState().status).toBe("signedOut");
  }
);

test("full storage does not prevent signing in", async () => {
  const storage = { ...createMemoryStorage(), multiSet: () => Promise.reject(new Error("full")) };
  const session = await startSession(
    createTestDevice({ storage, errorReporter: { reportError: jest.fn() } })
  );

  await session.signIn("anna");

  expect(session.getState().status).toBe("signedIn");
});

test("a PIN is never written to ordinary storage", async () => {
  const { device } = await startUsedSession();

  expect(getStoredText(device)).not.toContain("2719");
});

test("suspension clears the stored records and images, and keeps the unsent redemption", async () => {
  const session = await startUsedSession();

  await session.setAccess({ ...MEMBER_ACCESS, memberStatus: "suspended" });

  expect(getStoredText(session.device)).not.toContain("Anna's card");
  expect(session.device.imageCache.clear).toHaveBeenCalled();
  expect(session.getEntries()).toMatchObject([{ status: "queued" }]);
});

test("a second account sees nothing of the first", async () => {
  const session = await startUsedSession();

  await session.signIn("bo");

  expect(getStoredText(session.device)).not.toMatch(/anna/i);
  expect(session.getEntries()).toEqual([]);
});

test("the records of an account whose session record was lost go at the next sign-in", async () => {
  const { device } = await startUsedSession();
  device.storage.entries.delete("device/session");

  await (await startSession(device)).signIn("bo");

  expect(getStoredText(device)).not.toMatch(/anna/i);
});

test("an unsent redemption waits for its account after Auth ends the session", async () => {
  const session = await startUsedSession();
  session.emitUserId(null);
  await waitUntilIdle();

  await session.signIn("anna");

  expect(session.getEntries()).toMatchObject([{ status: "queued" }]);
});

test("a late update of the previous account is ignored", async () => {
  const session = await startUsedSession();

  session.emitUser(MEMBER_ACCESS);
  session.emitUserId("bo");
  await waitUntilIdle();

  expect(session.getState()).toMatchObject({ status: "signingIn", account: null });
});

test("a deleted account leaves nothing on the phone", async () => {
  const { device, emitUser } = await startUsedSession();

  emitUser(null);
  await waitUntilIdle();

  expect([device.storage.entries.size, device.secureStorage.entries.size]).toEqual([0, 0]);
  expect(device.imageCache.clear).toHaveBeenCalled();
  expect(device.photos.deleteStoredPhotos).toHaveBeenCalled();
});

test("a sign-out that Auth had not finished holds after a restart", async () => {
  const { device } = await startUsedSession();
  (await startSession(device, { isAuthStarted: false })).getState().signOut();
  await waitUntilIdle();

  const session = await startSession(device, { isAuthStarted: false });
  session.emitUserId("anna");
  await waitUntilIdle();

  expect(session.getState().status).toBe("signedOut");
});

test("returning to the foreground asks the server for the account again", async () => {
  const session = await startUsedSession();
  const { emitUser: previousListener } = session;

  session.device.appLifecycle.setForeground(true);
  await waitUntilIdle();

  expect(session.emitUser).not.toBe(previousListener);
});
