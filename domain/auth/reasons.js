export const AUTH_REASONS = {};
