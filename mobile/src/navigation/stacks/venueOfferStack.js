export const VENUE_OFFER_STACK = {};
