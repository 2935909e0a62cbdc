export const friendshipCallables = {};
