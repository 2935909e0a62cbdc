import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@fyraften/domain";
import { SLOT_COUNT } from "../../src/state/redemptions/createQueueStorage";
import { createQueueHarness, VENUE_PIN } from "../support/createQueueHarness";

let harness;
const advanceTime = (durationMs = SECOND_MS) => jest.advanceTimersByTimeAsync(durationMs);
const getStoredText = () => [...harness.secureEntries.values()].join();

async function confirmOffline(options) {
  harness.connectivity.setOnline(false);
  const outcome = harness.confirm(options);
  await advanceTime();
  return outcome;
}

async function restoreConnection() {
  harness.connectivity.setOnline(true);
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse("2027-01-15T20:00+01:00") });
  harness = createQueueHarness();
});
afterEach(() => jest.useRealTimers());

test("a confirmation with signal takes one request, which is not marked as queued", async () => {
  const outcome = harness.confirm();
  await advanceTime(MINUTE_MS);

  expect(outcome.entry.status).toBe("recorded");
  expect(harness.server.requests.map((request) => request.queueDurationMs)).toEqual([undefined]);
});

test("the PIN is in secure storage during the request and gone after the answer", async () => {
  harness.confirm();

  await advanceTime(20);
  expect(getStoredText()).toContain(VENUE_PIN);
  await advanceTime();
  expect(getStoredText()).not.toContain(VENUE_PIN);
});

test("a refusal at the table keeps nothing and is not retried", async () => {
  const outcome = harness.confirm({ pin: "0000" });
  await advanceTime(HOUR_MS);

  expect(outcome.error.reason).toBe("pin_incorrect");
  expect([harness.secureEntries.size, harness.server.requests.length]).toEqual([0, 1]);
});

test("a request that hangs is queued after 10 seconds", async () => {
  harness.network.mode = "hanging";
  const outcome = harness.confirm();

  await advanceTime(9 * SECOND_MS);
  expect(outcome.entry).toBeUndefined();
  await advanceTime(2 * SECOND_MS);
  expect(outcome.entry.status).toBe("queued");
});

test("a queued entry is sent with the time since its confirmation", async () => {
  await confirmOffline();
  await advanceTime(HOUR_MS - SECOND_MS);

  await restoreConnection();

  expect(harness.server.requests.map((request) => request.queueDurationMs)).toEqual([HOUR_MS]);
});

test("a clock that was set back sends a duration of 0, not a negative one", async () => {
  await confirmOffline();
  jest.setSystemTime(Date.now() - 2 * HOUR_MS);

  await restoreConnection();

  expect(harness.server.requests[0].queueDurationMs).toBe(0);
});

test("an app that is killed after the server committed ends with one recorded row", async () => {
  harness.confirm();
  await advanceTime(70);

  harness.restart();
  await advanceTime();

  expect([harness.server.requests.length, harness.server.rows.length]).toEqual([2, 1]);
  expect(harness.getEntries()).toMatchObject([{ status: "recorded", hasNotice: true }]);
});

test("retries back off from 2 seconds to a minute", async () => {
  await confirmOffline();
  harness.network.mode = "losingResponses";

  await restoreConnection();
  await advanceTime(185 * SECOND_MS);

  const timesMs = harness.server.requests.map((request) => request.receivedAtMs);
  const delays = timesMs
    .slice(1)
    .map((timeMs, index) => Math.round((timeMs - timesMs[index]) / SECOND_MS));
  expect(delays).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

test("returning to the foreground sends without waiting for the backoff", async () => {
  harness.network.mode = "failing";
  harness.confirm();
  await advanceTime(70 * SECOND_MS);
  harness.network.mode = "working";

  harness.setForeground(false);
  harness.setForeground(true);
  await advanceTime();

  expect(harness.server.rows).toHaveLength(1);
});

test("an entry stays queued until the server's lockout ends", async () => {
  await confirmOffline();
  harness.server.lockedUntilMs = Date.now() + 5 * MINUTE_MS;

  await restoreConnection();
  expect(harness.getEntries()).toMatchObject([{ status: "queued" }]);
  await advanceTime(5 * MINUTE_MS);
  expect(harness.getEntries()).toMatchObject([{ status: "recorded" }]);
});

test("a refusal stays visible after a restart, without its PIN", async () => {
  await confirmOffline({ pin: "0000" });
  await restoreConnection();

  harness.restart();
  await advanceTime();

  expect(harness.getEntries()).toMatchObject([
    { status: "refused", reason: "pin_incorrect", pin: null, hasNotice: true }
  ]);
});

test("nothing is sent while Auth holds another account than the session", async () => {
  await confirmOffline();
  harness.authUserId = "bo";

  await restoreConnection();

  expect(harness.server.requests).toEqual([]);
});

test("an entry that is discarded during its request is not stored again", async () => {
  await confirmOffline();
  harness.connectivity.setOnline(true);
  await advanceTime(20);

  harness.queue.discardEntries("anna");
  await advanceTime();

  expect([harness.getEntries(), harness.secureEntries.size]).toEqual([[], 0]);
});

test("the entry of an account that never returns is removed after 30 days", async () => {
  await confirmOffline();
  await advanceTime(31 * DAY_MS);

  harness.switchAccount("bo");
  await advanceTime();

  expect(harness.secureEntries.size).toBe(0);
});

test("with full storage and signal the confirmation is still recorded", async () => {
  harness.isStorageFull = true;

  const outcome = harness.confirm();
  await advanceTime();

  expect(outcome.entry.status).toBe("recorded");
});

test("with full storage and no signal the confirmation fails instead of claiming to be saved", async () => {
  harness.isStorageFull = true;

  const outcome = await confirmOffline();

  expect([outcome.error.reason, harness.getEntries()]).toEqual(["queue_unavailable", []]);
});

test("a full queue refuses a further entry and keeps the unsent ones", async () => {
  for (let index = 0; index < SLOT_COUNT; index += 1)
    await confirmOffline({ offerId: `offer${index}` });

  const outcome = await confirmOffline();

  expect([outcome.error.reason, harness.getEntries().length]).toEqual([
    "queue_unavailable",
    SLOT_COUNT
  ]);
});

test("a recorded entry gives up its slot to a new one", async () => {
  for (let index = 0; index < SLOT_COUNT; index += 1) {
    harness.confirm({ offerId: `offer${index}` });
    await advanceTime();
  }

  expect((await confirmOffline()).entry.status).toBe("queued");
});

test.each([
  ["is corrupt", (text) => text.slice(0, 40)],
  [
    "has an unknown format version",
    (text) => text.replace('"formatVersion":1', '"formatVersion":2')
  ],
  ["lacks a field", (text) => text.replace("venueId", "venue")]
])("an entry that %s is reported to the member, and the others are sent", async (_, damageText) => {
  await confirmOffline({ offerId: "beer" });
  await confirmOffline({ offerId: "wine" });
  const [[key, text]] = harness.secureEntries;
  harness.secureEntries.set(key, damageText(text));

  harness.restart();
  await restoreConnection();

  expect(harness.queue.store.getState().hasCorruptEntry).toBe(true);
  expect(harness.server.rows.map((row) => row.offerId)).toEqual(["wine"]);
});
