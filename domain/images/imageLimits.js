export const MAX_IMAGE_BYTES = 2 * 1024 * 1024;
export const MAX_DAILY_UPLOAD_COUNT = 50;
export const MAX_REDACTION_COUNT = 30;

/** The longest side, in pixels, of an image of each purpose. A proof keeps small print legible. */
export const MAX_IMAGE_SIDES = { member_photo: 1024, proof: 2200, venue_photo: 1600 };

export const IMAGE_PURPOSES = Object.keys(MAX_IMAGE_SIDES);
