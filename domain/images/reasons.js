export const IMAGE_REASONS = { upload_limit_reached: "resource-exhausted" };
