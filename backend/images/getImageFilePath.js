export const IMAGE_SIZES = ["full", "thumbnail"];

export function getImageFilePath(imageId, size = "full") {
  return `images/${imageId}-${size}.jpg`;
}
