export const AUTH_STACK = {};
