export const FRIEND_STACK = {};
