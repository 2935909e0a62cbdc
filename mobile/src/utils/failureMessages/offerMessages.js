export const OFFER_MESSAGES = {};
