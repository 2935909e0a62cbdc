import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatDkk } from "../common/numberFormats.js";
import { parseDkkAmount, parsePercentage } from "./parseAmounts.js";

const PROPERTY_OPTIONS = { seed: 4950, numRuns: 1000 };
const amountArbitrary = fc.integer({ min: 0, max: 999_999_999 }).map((ore) => ore / 100);

const ACCEPTED_AMOUNTS = [
  ["49,50", 49.5],
  ["49.50", 49.5],
  ["49,5", 49.5],
  ["49,", 49],
  [",50", 0.5],
  ["1.250,50", 1250.5],
  ["1,250.50", 1250.5],
  ["1\u202f250,50", 1250.5],
  ["1'250", 1250],
  ["1.250", 1250],
  ["1,250", 1250],
  ["100 kr", 100],
  ["100kr.", 100],
  ["Kr. 100,-", 100],
  ["DKK 1.250,00", 1250],
  [" 100 kroner\n", 100],
  ["0", 0]
];
const REFUSED_AMOUNTS = [
  ...["", " ", "abc", "kr", ",", "-5", "−5", "5-", "(5)", "1e3", "0x10", "Infinity"],
  ...["0,125", "1.25.0", "1.250.50", "12 34", "1250.500", "50-100", "20%", "€5", "9".repeat(400)]
];

for (const [text, expected] of ACCEPTED_AMOUNTS) {
  test(`the amount ${JSON.stringify(text)} is ${expected}`, () => {
    assert.equal(parseDkkAmount(text), expected);
  });
}

for (const text of REFUSED_AMOUNTS) {
  test(`the text ${JSON.stringify(text.slice(0, 12))} is no amount`, () => {
    assert.equal(parseDkkAmount(text), null);
  });
}

test("a value that is not text is no amount", () => {
  assert.deepEqual([null, undefined, {}].map(parseDkkAmount), [null, null, null]);
});

test("an amount reads back from Danish, English, French and Swiss notation", () => {
  const localeArbitrary = fc.constantFrom("da-DK", "en-GB", "fr-FR", "de-CH", "sv-SE");
  fc.assert(
    fc.property(amountArbitrary, localeArbitrary, fc.boolean(), (amount, locale, useGrouping) => {
      assert.equal(parseDkkAmount(amount.toLocaleString(locale, { useGrouping })), amount);
    }),
    PROPERTY_OPTIONS
  );
});

test("an amount reads back from a Danish price with its currency", () => {
  fc.assert(
    fc.property(amountArbitrary, (amount) => {
      const price = amount.toLocaleString("da-DK", { style: "currency", currency: "DKK" });
      assert.equal(parseDkkAmount(price), amount);
    }),
    PROPERTY_OPTIONS
  );
});

test("an amount reads back from the app's own format", () => {
  fc.assert(
    fc.property(amountArbitrary, (amount) => {
      assert.equal(parseDkkAmount(formatDkk(amount)), amount);
    }),
    PROPERTY_OPTIONS
  );
});

test("any text gives null or a finite amount that is not negative", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."0129.,' -kr") });
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const amount = parseDkkAmount(text);
      assert.ok(amount === null || (Number.isFinite(amount) && amount >= 0));
    }),
    PROPERTY_OPTIONS
  );
});

test("a percentage may have a decimal comma and a percent sign", () => {
  assert.deepEqual(["20", "20%", " 12,5 % "].map(parsePercentage), [20, 20, 12.5]);
});

test("an amount in kroner is no percentage", () => {
  assert.equal(parsePercentage("20 kr"), null);
});
