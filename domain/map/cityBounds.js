/** Where a venue can be, and where the map can be centred. In WGS84 degrees. */
export const CITY_BOUNDS = { west: 12.45, east: 12.66, south: 55.61, north: 55.735 };

export const CITY_CENTER = { lat: 55.6785, lng: 12.5715 };

export function isInsideCity({ lat, lng }) {
  const { west, east, south, north } = CITY_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
