export const EDIT_PROFILE_STACK = {};
export const PROFILE_REVIEW_STACK = {};
