export const EVENT_REASONS = {};
