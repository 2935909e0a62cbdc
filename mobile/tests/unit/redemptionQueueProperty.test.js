import { MINUTE_MS } from "@fyraften/domain";
import fc from "fast-check";
import { createQueueHarness, VENUE_PIN } from "../support/createQueueHarness";

const USER_IDS = ["anna", "bo"];
const SETTLE_DURATION_MS = 6 * MINUTE_MS;

const confirmArbitrary = fc.record({
  type: fc.constant("confirm"),
  offerId: fc.constantFrom("beer", "wine", "coffee", "dinner"),
  pin: fc.constantFrom(VENUE_PIN, VENUE_PIN, "0000")
});
const actionArbitrary = fc.oneof(
  { weight: 3, arbitrary: confirmArbitrary },
  fc.record({ type: fc.constant("setOnline"), isOnline: fc.boolean() }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant("setNetworkMode"),
      mode: fc.constantFrom("working", "hanging", "late", "losingResponses", "failing")
    })
  },
  fc.record({ type: fc.constant("restart") }),
  fc.record({ type: fc.constant("switchAccount"), userId: fc.constantFrom(...USER_IDS) }),
  fc.record({ type: fc.constant("lockServer") })
);
// The delays end before, between and after the write, the request, the response and the timeout.
const stepArbitrary = fc.tuple(
  actionArbitrary,
  fc.constantFrom(0, 3, 20, 70, 107, 500, 4000, 11_000)
);

async function runSequence(steps) {
  const harness = createQueueHarness();
  const confirmations = [];
  const actions = {
    confirm: (action) =>
      confirmations.push({ userId: harness.userId, outcome: harness.confirm(action) }),
    setOnline: ({ isOnline }) => harness.connectivity.setOnline(isOnline),
    setNetworkMode: ({ mode }) => (harness.network.mode = mode),
    restart: harness.restart,
    switchAccount: ({ userId }) => harness.switchAccount(userId),
    lockServer: () => (harness.server.lockedUntilMs = Date.now() + 5 * MINUTE_MS)
  };
  for (const [action, delayMs] of steps) {
    actions[action.type](action);
    await jest.advanceTimersByTimeAsync(delayMs);
  }

  harness.network.mode = "working";
  harness.connectivity.setOnline(true);
  const visibleEntries = [];
  for (const userId of USER_IDS) {
    harness.switchAccount(userId);
    await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
    visibleEntries.push(...harness.getEntries().map((entry) => ({ ...entry, viewerId: userId })));
  }
  return { harness, confirmations, visibleEntries };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-01-15T20:00+01:00") }));
afterEach(() => jest.useRealTimers());

test("in 500 random sequences, every confirmation ends as exactly one row or one visible refusal", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 8, maxLength: 25, size: "max" }),
    async (steps) => {
      jest.clearAllTimers();
      const { harness, confirmations, visibleEntries } = await runSequence(steps);

      for (const { userId, outcome } of confirmations) {
        const isOwn = ({ clientId }) => clientId === outcome.clientId;
        const requests = harness.server.requests.filter(isOwn);
        const rowCount = harness.server.rows.filter(isOwn).length;
        const entries = visibleEntries.filter(isOwn);
        const refusalCount =
          entries.filter(({ status, hasNotice }) => status === "refused" && hasNotice).length +
          (outcome.error ? 1 : 0);
        // An app that is killed before the write has sent nothing and shown nothing.
        const wasKilledBeforeWrite =
          !harness.storedClientIds.has(outcome.clientId) && !outcome.entry && !outcome.error;

        expect(rowCount + refusalCount).toBe(wasKilledBeforeWrite ? 0 : 1);
        expect(requests.filter((request) => request.userId !== userId)).toEqual([]);
        expect(entries.filter((entry) => entry.viewerId !== userId)).toEqual([]);
      }
      expect([...harness.secureEntries.values()].join()).not.toContain('"pin":"');
    }
  );

  await fc.assert(property, { numRuns: 500, seed: 2027 });
});
