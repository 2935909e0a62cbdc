export const IMAGE_MESSAGES = {};
