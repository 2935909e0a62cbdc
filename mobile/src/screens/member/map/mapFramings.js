import { CITY_CENTER, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from "@fyraften/domain";

// In points: the filter chips above, the controls or the sheet below.
const CONTROLS_PADDING = { top: 130, bottom: 110, horizontal: 24 };
// Also clear of the zoom buttons, for a few pins that must all be seen.
const MATCHES_PADDING = { ...CONTROLS_PADDING, horizontal: 84 };
const SHEET_PADDING = { top: 100, bottom: 240 };
const OVERVIEW_ZOOM = 12;
// As far out as the tiles of OVERVIEW_ZOOM reach: a phone then spans Vanløse to Amager Strand.
const MIN_OVERVIEW_ZOOM = 11.82;
// A narrower window would lose the outer pins at MIN_OVERVIEW_ZOOM, so it may zoom out further.
const MIN_OVERVIEW_WINDOW_WIDTH = 360;
const STREET_ZOOM = 15;

/** How the map opens: on every venue, unless they are too far apart for the overview. */
export function getOverviewFraming(venues, windowWidth) {
  if (!venues?.length) return { positions: [CITY_CENTER], maxZoom: OVERVIEW_ZOOM };
  const minZoom = windowWidth < MIN_OVERVIEW_WINDOW_WIDTH ? MIN_MAP_ZOOM : MIN_OVERVIEW_ZOOM;
  return { ...getMatchesFraming(venues), minZoom, padding: CONTROLS_PADDING };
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
