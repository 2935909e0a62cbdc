export const APPLICANT_STACK = {};
export const APPLICATION_REVIEW_STACK = {};
