export const AUTH_MESSAGES = {};
