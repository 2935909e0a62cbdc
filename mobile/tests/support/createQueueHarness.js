import { createMemoryStorage } from "@fyraften/dev/standIns/createMemoryStorage";
import { createSecureStorage } from "@fyraften/dev/standIns/createSecureStorage";
import { createSwitchableConnectivity } from "@fyraften/dev/standIns/createSwitchableConnectivity";
import { createRedemptionQueue } from "../../src/state/redemptions/createRedemptionQueue";
import { RequestError } from "../../src/utils/RequestError";

export const VENUE_PIN = "2719";
const WRITE_LATENCY_MS = 5;
const NETWORK_LATENCY_MS = 50;
const LATE_DELIVERY_MS = 30_000;

const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));
const waitForever = () => new Promise(() => {});

/**
 * Runs the real queue under Jest's fake timers, against a model of recordRedemption. Set
 * `network.mode` to working, hanging, late, losingResponses or failing.
 */
export function createQueueHarness() {
  const secureEntries = new Map();
  const connectivity = createSwitchableConnectivity();
  const appLifecycle = createSwitchableConnectivity();
  const server = createServerModel();
  let uuidCount = 0;
  let stopProcess;

  const harness = {
    secureEntries,
    connectivity,
    server,
    network: { mode: "working" },
    userId: "anna",
    isStorageFull: false,
    storedClientIds: new Set(),
    reportError: jest.fn(),
    setForeground: appLifecycle.setOnline,
    getEntries: () => harness.queue.store.getState().entries,

    /** Kills the running app, whatever it is doing, and starts a new one. */
    restart() {
      stopProcess?.();
      let isRunning = true;
      harness.queue = createRedemptionQueue(createServices(() => isRunning));
      const stopQueue = harness.queue.startSending();
      harness.queue.setUserId(harness.userId);
      stopProcess = () => {
        isRunning = false;
        stopQueue();
      };
    },

    switchAccount(userId) {
      harness.userId = userId;
      harness.queue.setUserId(userId);
    },

    /** Returns an object whose `entry` or `error` is set when the confirmation settles. */
    confirm({ offerId = "beer", pin = VENUE_PIN } = {}) {
      const venue = { id: "bar", name: "Bar Lanterne" };
      const offer = { id: offerId, title: "Beer", discountType: "fixed", discountValue: 30 };
      const outcome = { clientId: `client${uuidCount + 1}` };
      harness.queue.confirmOffer({ venue, offer, pin }).then(
        (entry) => (outcome.entry = entry),
        (error) => (outcome.error = error)
      );
      return outcome;
    }
  };

  function createServices(isRunning) {
    const secureStorage = createSecureStorage(createMemoryStorage(secureEntries));
    const waitWhileRunning = (durationMs) =>
      waitForDuration(durationMs).then(() => isRunning() || waitForever());

    async function callServer(functionName, input) {
      const { mode } = harness.network;
      const callerUserId = harness.userId;
      if (!isRunning() || mode === "hanging") return waitForever();

      await waitForDuration(mode === "late" ? LATE_DELIVERY_MS : NETWORK_LATENCY_MS);
      const { result, refusal } =
        mode === "failing" ? {} : server.handleRequest(callerUserId, input);
      await waitWhileRunning(NETWORK_LATENCY_MS);
      if (mode === "failing" || mode === "losingResponses")
        throw new RequestError("unavailable", mode);
      if (refusal)
        throw new RequestError(refusal.reason, "refused", { isRefusal: true, details: refusal });
      return result;
    }

    return {
      appLifecycle,
      connectivity,
      auth: { getCredentials: async () => ({ userId: harness.authUserId ?? harness.userId }) },
      clock: { getNow: () => new Date() },
      createUuid: () => `client${(uuidCount += 1)}`,
      errorReporter: { reportError: harness.reportError },
      functions: { call: callServer },
      secureStorage: {
        getItem: secureStorage.getItem,
        removeItem: (key) =>
          waitWhileRunning(WRITE_LATENCY_MS).then(() => secureStorage.removeItem(key)),
        async setItem(key, text) {
          await waitWhileRunning(WRITE_LATENCY_MS);
          if (harness.isStorageFull) throw new Error("storage is full");
          harness.storedClientIds.add(JSON.parse(text).value.clientId);
          await secureStorage.setItem(key, text);
        }
      }
    };
  }

  harness.restart();
  return harness;
}

function createServerModel() {
  const refusalByClientId = new Map();
  const server = { rows: [], requests: [], lockedUntilMs: 0, handleRequest };

  function handleRequest(userId, input) {
    const { clientId, offerId, pin, queueDurationMs } = input;
    server.requests.push({ ...input, userId, receivedAtMs: Date.now() });

    const storedRow = server.rows.find((row) => row.clientId === clientId);
    if (storedRow) return { result: storedRow.result };
    if (refusalByClientId.has(clientId)) return { refusal: refusalByClientId.get(clientId) };
    const retryAfterMs = server.lockedUntilMs - Date.now();
    if (retryAfterMs > 0) return { refusal: { reason: "pin_locked", retryAfterMs } };

    const isUsed = server.rows.some((row) => row.userId === userId && row.offerId === offerId);
    if (pin !== VENUE_PIN || isUsed) {
      const refusal = { reason: pin === VENUE_PIN ? "already_used_today" : "pin_incorrect" };
      if (queueDurationMs !== undefined) refusalByClientId.set(clientId, refusal);
      return { refusal };
    }

    const redeemedAt = new Date(Date.now() - (queueDurationMs ?? 0)).toISOString();
    const result = { redeemedAt, estSavingDkk: 30 };
    server.rows.push({ clientId, userId, offerId, result });
    return { result };
  }

  return server;
}
