export const MAX_CUISINE_COUNT = 4;
export const MAX_STAFF_COUNT = 30;
// Custom claims hold at most 1,000 bytes, and each venue id takes up to 39 of them.
export const MAX_VENUE_COUNT_PER_ACCOUNT = 20;
export const MAX_DAILY_INVITATION_COUNT = 30;
export const MAX_DAILY_PARTNER_REQUEST_COUNT = 5;
export const MAX_CLOSED_DATE_LEAD_DAYS = 366;
