export const privacyCallables = {};
