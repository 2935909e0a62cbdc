import assert from "node:assert/strict";
import test from "node:test";
import { formatDistance, getDistanceMeters } from "./distances.js";

const DISTANCE_TEXTS = [
  [0, "10 m"],
  [404, "400 m"],
  [996, "1 km"],
  [1240, "1.2 km"],
  [9960, "10 km"],
  [157_300, "157 km"]
];

test("a hundredth of a degree of latitude is 1,112 metres", () => {
  const meters = getDistanceMeters({ lat: 55.67, lng: 12.57 }, { lat: 55.68, lng: 12.57 });

  assert.equal(Math.round(meters), 1112);
});

test("a hundredth of a degree of longitude is 627 metres in Copenhagen", () => {
  const meters = getDistanceMeters({ lat: 55.67, lng: 12.57 }, { lat: 55.67, lng: 12.58 });

  assert.equal(Math.round(meters), 627);
});

for (const [meters, expectedText] of DISTANCE_TEXTS) {
  test(`${meters} metres reads "${expectedText}"`, () => {
    assert.equal(formatDistance(meters), expectedText);
  });
}
