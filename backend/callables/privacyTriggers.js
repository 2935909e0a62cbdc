export const privacyTriggers = {};
