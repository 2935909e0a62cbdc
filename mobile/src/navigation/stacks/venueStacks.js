export const PARTNER_REQUEST_STACK = {};
export const VENUE_SETTINGS_STACK = {};
export const VENUE_REVIEW_STACK = {};
