import { getSearchTokens, normalizeSearchText } from "@fyraften/domain";

export function createVenueRepository(store) {
  return {
    getVenue: (venueId) => store.get(`venues/${venueId}`),

    getVenues: (venueIds) => store.getAll(venueIds.map((venueId) => `venues/${venueId}`)),

    createVenue: (venueId, fields) =>
      store.create(`venues/${venueId}`, { ...fields, ...getSearchFields(fields) }),

    /** `fields` must hold name, address and neighbourhood together, or none of them. */
    updateVenue: (venueId, fields) =>
      store.update(`venues/${venueId}`, { ...fields, ...(fields.name && getSearchFields(fields)) })
  };
}

function getSearchFields({ name, address, neighbourhood }) {
  return {
    normalizedName: normalizeSearchText(name),
    searchTokens: getSearchTokens(`${name} ${address} ${neighbourhood}`)
  };
}
