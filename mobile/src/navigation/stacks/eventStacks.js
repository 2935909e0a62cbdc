export const MEMBER_EVENT_STACK = {};
export const VENUE_EVENT_STACK = {};
