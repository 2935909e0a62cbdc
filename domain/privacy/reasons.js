export const PRIVACY_REASONS = {};
