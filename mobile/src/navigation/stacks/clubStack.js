export const CLUB_STACK = {};
