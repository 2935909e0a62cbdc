export const OFFER_STACK = {};
