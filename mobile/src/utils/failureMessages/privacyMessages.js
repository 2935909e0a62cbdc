export const PRIVACY_MESSAGES = {};
