export const IMAGE_REASONS = {};
