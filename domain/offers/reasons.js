export const OFFER_REASONS = {};
