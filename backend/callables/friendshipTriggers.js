export const friendshipTriggers = {};
