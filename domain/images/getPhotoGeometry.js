import { MAX_IMAGE_SIDES } from "./imageLimits.js";

/**
 * Returns the `crop` rectangle and the final `size` of an upright photo of `width` by `height`.
 * A member's photo is the centre square. No photo is enlarged.
 */
export function getPhotoGeometry({ purpose, width, height }) {
  const shortSide = Math.min(width, height);
  const cropSize =
    purpose === "member_photo" ? { width: shortSide, height: shortSide } : { width, height };
  const scale = Math.min(1, MAX_IMAGE_SIDES[purpose] / Math.max(cropSize.width, cropSize.height));

  return {
    crop: {
      originX: Math.floor((width - cropSize.width) / 2),
      originY: Math.floor((height - cropSize.height) / 2),
      ...cropSize
    },
    size: {
      width: Math.max(1, Math.round(cropSize.width * scale)),
      height: Math.max(1, Math.round(cropSize.height * scale))
    }
  };
}
