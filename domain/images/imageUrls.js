const IMAGE_URL_PATTERN = /^\/getImage\/([0-9a-f]{32})$/;

/** Returns the image's path below the functions' base URL. */
export function getImageUrl(imageId) {
  return `/getImage/${imageId}`;
}

/** Returns the image id in `imageUrl`, or null for any other value. */
export function parseImageUrl(imageUrl) {
  return IMAGE_URL_PATTERN.exec(imageUrl)?.[1] ?? null;
}
