export const REDEMPTION_REASONS = {};
