import { CITY_CENTER, MAX_MAP_ZOOM } from "@fyraften/domain";

// In points: the filter chips above, the controls or the sheet below.
const CONTROLS_PADDING = { top: 130, bottom: 110, horizontal: 24 };
// Also clear of the zoom buttons, for a few pins that must all be seen.
const MATCHES_PADDING = { ...CONTROLS_PADDING, horizontal: 84 };
const SHEET_PADDING = { top: 100, bottom: 240 };
const OVERVIEW_ZOOM = 12;
const STREET_ZOOM = 15;

/** How the map opens: on every venue, or on the city's centre if `venues` is missing or empty. */
export function getOverviewFraming(venues) {
  if (!venues?.length) return { positions: [CITY_CENTER], maxZoom: OVERVIEW_ZOOM };
  return { ...getMatchesFraming(venues), padding: CONTROLS_PADDING };
}

export function getMatchesFraming(venues) {
  return { positions: venues, maxZoom: STREET_ZOOM, padding: MATCHES_PADDING };
}

export function getClusterFraming(venues, zoom) {
  return { positions: venues, minZoom: zoom + 1, maxZoom: zoom + 2, padding: CONTROLS_PADDING };
}

export function getSelectionFraming(venues, zoom = MAX_MAP_ZOOM) {
  return { positions: venues, minZoom: zoom, maxZoom: zoom, padding: SHEET_PADDING };
}

export function getNearMeFraming(position) {
  return { positions: [position], maxZoom: STREET_ZOOM };
}
