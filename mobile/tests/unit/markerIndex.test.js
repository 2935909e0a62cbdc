import {
  CITY_BOUNDS,
  CITY_CENTER,
  getDistanceMeters,
  getMapResolution,
  projectPosition,
  unprojectPoint
} from "@fyraften/domain";
import fc from "fast-check";
import { createMarkerIndex } from "../../src/components/map/createMarkerIndex";

const PHONE_SIZE = { width: 390, height: 760 };
const fractions = fc.noBias(fc.integer({ min: 0, max: 100_000 })).map((value) => value / 100_000);

/** Scatters venues over a `spread` of 1 for the whole city, or less around its centre. */
function scatterVenues(venueCount, spread, seed) {
  const { west, east, south, north } = CITY_BOUNDS;
  return fc
    .sample(fc.tuple(fractions, fractions), { numRuns: venueCount, seed })
    .map(([u, v], index) => ({
      id: `venue-${index}`,
      lat: CITY_CENTER.lat + (v - 0.5) * (north - south) * spread,
      lng: CITY_CENTER.lng + (u - 0.5) * (east - west) * spread
    }));
}

function buildViewport(zoom, size = PHONE_SIZE) {
  return { ...projectPosition(CITY_CENTER), ...size, resolution: getMapResolution(zoom) };
}

test("no viewport mounts more than 80 markers, however dense 2,000 venues are", () => {
  const sizes = fc.record({
    width: fc.integer({ min: 320, max: 1100 }),
    height: fc.integer({ min: 480, max: 1400 })
  });

  fc.assert(
    fc.property(fc.constantFrom(0.03, 0.1, 0.3, 1), fc.nat(), sizes, (spread, seed, size) => {
      const markerIndex = createMarkerIndex(scatterVenues(2000, spread, seed));
      return [11, 12, 12.85, 13, 14, 14.5, 15, 16].every(
        (zoom) => markerIndex.getVisibleMarkers(buildViewport(zoom, size)).length <= 80
      );
    }),
    { seed: 1, numRuns: 16 }
  );
});

test("each venue in view belongs to exactly one marker", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 300 }), fc.nat(), (venueCount, seed) => {
      const venues = scatterVenues(venueCount, 0.5, seed);

      const markers = createMarkerIndex(venues).getVisibleMarkers(buildViewport(12));

      const markedIds = markers.flatMap((marker) => marker.venues.map((venue) => venue.id));
      expect(markedIds.sort()).toEqual(venues.map((venue) => venue.id).sort());
    }),
    { seed: 2, numRuns: 20 }
  );
});

test("a pin stands on its venue's position", () => {
  const venue = { id: "venue-1", lat: 55.6798, lng: 12.5726 };

  const [{ x, y }] = createMarkerIndex([venue]).getVisibleMarkers(buildViewport(16));

  expect(getDistanceMeters(unprojectPoint({ x, y }), venue)).toBeLessThan(0.1);
});

test("venues that share coordinates form a marker that zooming cannot separate", () => {
  const venues = ["hotel", "bar"].map((id) => ({ id, ...CITY_CENTER }));

  const markers = createMarkerIndex(venues).getVisibleMarkers(buildViewport(12));

  expect(markers).toMatchObject([{ venues, isSeparable: false }]);
});

test("an empty catalog has no markers", () => {
  expect(createMarkerIndex([]).getVisibleMarkers(buildViewport(12))).toEqual([]);
});
