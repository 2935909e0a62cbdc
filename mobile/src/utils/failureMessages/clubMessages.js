export const CLUB_MESSAGES = {};
