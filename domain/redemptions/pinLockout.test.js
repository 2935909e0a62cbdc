import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/durations.js";
import { appendPinFailure, getPinLockoutMs } from "./pinLockout.js";

const START_MS = Date.parse("2027-01-15T23:59+01:00");
const ATTEMPT = { clientId: "client", venueId: "bar", offerId: "beer" };
const getInstant = (offsetMs) => new Date(START_MS + offsetMs);

/** Each step is `{ offsetMs, venueId?, offerId? }`. */
function buildFailures(steps) {
  return steps.reduce(
    (failures, { offsetMs = 0, ...fields }) =>
      appendPinFailure(failures, { ...ATTEMPT, ...fields }, getInstant(offsetMs)),
    []
  );
}

function repeatStep(count, buildStep = () => ({})) {
  return Array.from({ length: count }, (_, index) => buildStep(index));
}

test("two wrong entries lock nothing", () => {
  assert.equal(getPinLockoutMs(buildFailures(repeatStep(2)), ATTEMPT, getInstant(0)), 0);
});

test("the third wrong entry locks for 5 minutes from that entry, across midnight too", () => {
  const failures = buildFailures(repeatStep(3, (index) => ({ offsetMs: index * MINUTE_MS })));

  assert.equal(getPinLockoutMs(failures, ATTEMPT, getInstant(2 * MINUTE_MS)), 5 * MINUTE_MS);
});

test("a locked offer leaves the venue's other offers open", () => {
  const failures = buildFailures(repeatStep(3));

  assert.equal(getPinLockoutMs(failures, { ...ATTEMPT, offerId: "wine" }, getInstant(0)), 0);
});

test("an ended lockout gives three new attempts", () => {
  const failures = buildFailures([
    ...repeatStep(3),
    ...repeatStep(2, () => ({ offsetMs: 5 * MINUTE_MS }))
  ]);

  assert.equal(getPinLockoutMs(failures, ATTEMPT, getInstant(5 * MINUTE_MS)), 0);
});

test("wrong entries from an earlier visit do not count towards the three", () => {
  const failures = buildFailures([...repeatStep(2), { offsetMs: 3 * HOUR_MS }]);

  assert.equal(getPinLockoutMs(failures, ATTEMPT, getInstant(3 * HOUR_MS)), 0);
});

test("10 failures at one venue lock all of its offers for a day", () => {
  const failures = buildFailures(repeatStep(10, (index) => ({ offerId: `offer${index}` })));

  assert.equal(getPinLockoutMs(failures, ATTEMPT, getInstant(0)), DAY_MS);
});

test("10 failures at one venue leave other venues open", () => {
  const failures = buildFailures(repeatStep(10, (index) => ({ offerId: `offer${index}` })));

  assert.equal(getPinLockoutMs(failures, { ...ATTEMPT, venueId: "cafe" }, getInstant(0)), 0);
});

test("20 failures anywhere lock every venue for a day", () => {
  const failures = buildFailures(repeatStep(20, (index) => ({ venueId: `venue${index}` })));

  assert.equal(getPinLockoutMs(failures, ATTEMPT, getInstant(0)), DAY_MS);
});

test("no order of guesses gets more than 10 at one venue within 24 hours", () => {
  const guessArbitrary = fc.record({
    delayMs: fc.nat(HOUR_MS),
    offerId: fc.constantFrom("a", "b", "c")
  });

  fc.assert(
    fc.property(fc.array(guessArbitrary, { minLength: 30, maxLength: 120 }), (guesses) => {
      const acceptedOffsetsMs = [];
      let failures = [];
      let offsetMs = 0;
      for (const { delayMs, offerId } of guesses) {
        offsetMs += delayMs;
        const attempt = { ...ATTEMPT, offerId };
        if (getPinLockoutMs(failures, attempt, getInstant(offsetMs)) > 0) continue;
        failures = appendPinFailure(failures, attempt, getInstant(offsetMs));
        acceptedOffsetsMs.push(offsetMs);
      }
      return acceptedOffsetsMs
        .slice(10)
        .every((laterMs, index) => laterMs - acceptedOffsetsMs[index] >= DAY_MS);
    }),
    { seed: 2027 }
  );
});
