export const VENUE_MESSAGES = {};
