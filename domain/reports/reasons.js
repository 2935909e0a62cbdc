export const REPORT_REASONS = {};
