import assert from "node:assert/strict";
import test from "node:test";
import { isInsideCity } from "./cityBounds.js";

test("the airport is inside the city", () => {
  assert.equal(isInsideCity({ lat: 55.6298, lng: 12.6493 }), true);
});

test("Malmö is outside the city", () => {
  assert.equal(isInsideCity({ lat: 55.6105, lng: 13.0038 }), false);
});

test("a position without numbers is outside the city", () => {
  assert.equal(isInsideCity({ lat: NaN, lng: null }), false);
});
