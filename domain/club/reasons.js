export const CLUB_REASONS = {};
