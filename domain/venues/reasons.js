export const VENUE_REASONS = {};
