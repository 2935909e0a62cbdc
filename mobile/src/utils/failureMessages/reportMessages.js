export const REPORT_MESSAGES = {};
