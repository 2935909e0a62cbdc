import assert from "node:assert/strict";
import test from "node:test";
import * as v from "valibot";
import { newPinSchema, pinSchema } from "./pinSchemas.js";

test("a PIN keeps its leading zeros and loses its spaces", () => {
  assert.equal(v.parse(newPinSchema, " 00 42"), "0042");
});

test("anything but 4 digits of text is not a PIN", () => {
  const acceptedValues = ["", "123", "12345", "12a4", "-123", 2719].filter((value) =>
    v.is(pinSchema, value)
  );

  assert.deepEqual(acceptedValues, []);
});

test("repeats and runs are refused as a new PIN", () => {
  const weakPins = ["0000", "7777", "1212", "1122", "1234", "0123", "7890", "4321", "2580"];

  assert.deepEqual(
    weakPins.filter((pin) => v.is(newPinSchema, pin)),
    []
  );
});

test("more than 97% of all PINs can still be chosen", () => {
  const allPins = Array.from({ length: 10_000 }, (_, index) => String(index).padStart(4, "0"));

  assert.ok(allPins.filter((pin) => v.is(newPinSchema, pin)).length > 9700);
});
