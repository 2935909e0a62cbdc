export const CLUB_STACK = {};
export const LEGAL_STACK = {};
