export const MEMBER_REASONS = {};
