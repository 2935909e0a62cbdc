export const APPLICATION_MESSAGES = {};
