export const APPLICATION_REASONS = {};
