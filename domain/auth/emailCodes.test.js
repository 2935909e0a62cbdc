import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import * as v from "valibot";
import { codeSchema, extractCode } from "./emailCodes.js";

const PROPERTY_OPTIONS = { seed: 6 };

test("a pasted code loses its spaces and keeps its leading zero", () => {
  assert.equal(v.parse(codeSchema, " 012 345"), "012345");
});

for (const code of ["12345", "1234567", "12345a", "", 123456]) {
  test(`${JSON.stringify(code)} is not a code`, () => {
    assert.equal(v.is(codeSchema, code), false);
  });
}

test("the code is found in a pasted message with other numbers", () => {
  assert.equal(extractCode("It works once, for 10 minutes.\n\n012345"), "012345");
});

test("any text gives at most 6 digits", () => {
  fc.assert(
    fc.property(fc.string(), (text) => /^\d{0,6}$/.test(extractCode(text))),
    PROPERTY_OPTIONS
  );
});

test("typed digits stay as typed", () => {
  const digits = fc.stringMatching(/^[0-9]{0,6}$/);
  fc.assert(
    fc.property(digits, (text) => extractCode(text) === text),
    PROPERTY_OPTIONS
  );
});
