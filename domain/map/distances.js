const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance between two `{ lat, lng }` positions (haversine formula). */
export function getDistanceMeters(from, to) {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(Math.sqrt(haversine), 1));
}

/** Returns "400 m", "1.2 km" or "14 km". */
export function formatDistance(meters) {
  const roundedMeters = Math.max(Math.round(meters / 10) * 10, 10);
  if (roundedMeters < 1000) return `${roundedMeters} m`;

  const kilometers = Math.round(meters / 100) / 10;
  return `${kilometers < 10 ? kilometers : Math.round(kilometers)} km`;
}
