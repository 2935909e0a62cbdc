export const EVENT_MESSAGES = {};
