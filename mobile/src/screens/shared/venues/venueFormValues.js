import { getVenueDetails } from "@fyraften/domain";

const EMPTY_VENUE = {
  name: "",
  kind: null,
  address: "",
  lat: null,
  lng: null,
  neighbourhood: null,
  cuisines: []
};

/** Returns the values of VenueDetailFields for a venue or a partner request, or empty ones. */
export function getVenueFormValues(source) {
  return { ...getVenueDetails(source ?? EMPTY_VENUE), menuUrl: source?.menuUrl ?? "" };
}
