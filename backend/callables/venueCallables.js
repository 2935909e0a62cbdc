export const venueCallables = {};
