export const FRIENDSHIP_MESSAGES = {};
