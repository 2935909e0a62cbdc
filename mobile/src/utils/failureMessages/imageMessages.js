export const IMAGE_MESSAGES = {
  upload_limit_reached: "You've added a lot of photos today. Try again tomorrow.",
  photo_missing: "A photo is no longer on this phone. Choose it again."
};
