export const FRIENDSHIP_REASONS = {};
