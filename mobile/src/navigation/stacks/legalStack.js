export const LEGAL_STACK = {};
