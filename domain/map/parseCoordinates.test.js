import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { CITY_BOUNDS } from "./cityBounds.js";
import { getDistanceMeters } from "./distances.js";
import { formatCoordinates, parseCoordinates } from "./parseCoordinates.js";

const CITY_HALL = { lat: 55.6761, lng: 12.5683 };
const CITY_HALL_TEXTS = [
  "55.6761, 12.5683",
  " 55.6761\t12.5683\n",
  "55.6761,12.5683",
  "55,6761 12,5683",
  "55,6761, 12,5683",
  "55,6761; 12,5683",
  "55,6761,12,5683",
  "(55.6761, 12.5683)",
  "[12.5683, 55.6761]",
  "55.6761° N, 12.5683° E",
  "55,6761° N, 12,5683° Ø",
  "geo:55.6761,12.5683?z=17",
  "https://www.google.com/maps/@55.6761,12.5683,17z",
  "https://www.google.com/maps/place/X/@55.7,12.6,17z/data=!3d55.6761!4d12.5683",
  "https://maps.apple.com/?ll=55.6761%2C12.5683&q=X",
  "https://www.openstreetmap.org/#map=18/55.6761/12.5683"
];
const REFUSED_TEXTS = ["", "Istedgade 61", "55.6761", "55,67", "55.6 12.5 3", "95, 12", "55, 200"];

for (const text of CITY_HALL_TEXTS) {
  test(`${JSON.stringify(text)} is read as the city hall's position`, () => {
    assert.deepEqual(parseCoordinates(text), CITY_HALL);
  });
}

for (const text of REFUSED_TEXTS) {
  test(`${JSON.stringify(text)} is not a position`, () => {
    assert.equal(parseCoordinates(text), null);
  });
}

test("degrees, minutes and seconds are converted", () => {
  const position = parseCoordinates(`55°40'34.0"N 12°34'05.9"E`);

  assert.ok(getDistanceMeters(position, CITY_HALL) < 2);
});

test("a minus sign and a western hemisphere are negative", () => {
  assert.deepEqual(parseCoordinates("-33.45, 70.66 W"), { lat: -33.45, lng: -70.66 });
});

test("a formatted position in the city is read back within a metre", () => {
  const positions = fc.record({
    lat: fc.double({ min: CITY_BOUNDS.south, max: CITY_BOUNDS.north, noNaN: true }),
    lng: fc.double({ min: CITY_BOUNDS.west, max: CITY_BOUNDS.east, noNaN: true })
  });

  fc.assert(
    fc.property(
      positions,
      (position) => getDistanceMeters(parseCoordinates(formatCoordinates(position)), position) < 1
    ),
    { seed: 1 }
  );
});

test("any text gives null or a position on the globe", () => {
  const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,;- °'NE"), maxLength: 12 });

  fc.assert(
    fc.property(texts, (text) => {
      const position = parseCoordinates(text);
      return position === null || (Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180);
    }),
    { seed: 2, numRuns: 2000 }
  );
});
