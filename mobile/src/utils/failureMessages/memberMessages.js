export const MEMBER_MESSAGES = {};
