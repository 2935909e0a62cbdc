import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatMinuteOfDay } from "../time/timeFormats.js";
import { parseTimeOfDay } from "./parseTimeOfDay.js";

const ACCEPTED_TIMES = [
  ["22.00", "22:00"],
  ["22:00", "22:00"],
  ["2200", "22:00"],
  ["22", "22:00"],
  ["9", "09:00"],
  ["930", "09:30"],
  [" 9,30 ", "09:30"],
  ["kl. 22.30", "22:30"],
  ["22:30:00", "22:30"],
  ["10pm", "22:00"],
  ["12 AM", "00:00"],
  ["24", "24:00"]
];

for (const [text, expected] of ACCEPTED_TIMES) {
  test(`the time "${text}" is ${expected}`, () => {
    assert.equal(parseTimeOfDay(text), expected);
  });
}

for (const text of [
  "",
  "late",
  "25",
  "24:01",
  "22:60",
  "9.5",
  "-1",
  "13 pm",
  "22-02",
  "22:00:30"
]) {
  test(`the text "${text}" is no time`, () => {
    assert.equal(parseTimeOfDay(text), null);
  });
}

test("every minute of the day reads back with any separator, padded or not", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1439 }).map(formatMinuteOfDay),
      fc.constantFrom(":", ".", ",", "h", " ", ""),
      fc.boolean(),
      (time, separator, isPadded) => {
        const text = (isPadded ? time : time.replace(/^0/, "")).replace(":", separator);
        assert.equal(parseTimeOfDay(text), time);
      }
    ),
    { seed: 2200, numRuns: 2000 }
  );
});
