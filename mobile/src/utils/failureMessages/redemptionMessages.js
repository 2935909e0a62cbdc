export const REDEMPTION_MESSAGES = {};
