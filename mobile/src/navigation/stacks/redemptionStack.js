export const REDEMPTION_STACK = {};
