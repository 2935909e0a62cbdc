import * as v from "valibot";
import { idSchema } from "../common/commonSchemas.js";
import { IMAGE_PURPOSES, MAX_IMAGE_BYTES, MAX_REDACTION_COUNT } from "./imageLimits.js";
import { parseImageUrl } from "./imageUrls.js";

const MAX_BASE64_LENGTH = Math.ceil(MAX_IMAGE_BYTES / 3) * 4;

export const IMAGE_TOO_LARGE_MESSAGE = "That photo is too large. Choose one under 2 MB.";
export const IMAGE_UNAVAILABLE_MESSAGE = "Add this photo again.";

const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** A box to paint black, in fractions of the upright image's width and height. */
const redactionSchema = v.object({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema
});

export const imageUrlSchema = v.pipe(
  v.string(IMAGE_UNAVAILABLE_MESSAGE),
  v.check((imageUrl) => parseImageUrl(imageUrl) !== null, IMAGE_UNAVAILABLE_MESSAGE)
);

export const uploadImageSchema = v.object({
  purpose: v.picklist(IMAGE_PURPOSES),
  base64: v.pipe(
    v.string("Choose a photo."),
    v.maxLength(MAX_BASE64_LENGTH, IMAGE_TOO_LARGE_MESSAGE)
  ),
  venueId: v.nullish(idSchema, null),
  redactions: v.nullish(
    v.pipe(
      v.array(redactionSchema),
      v.maxLength(MAX_REDACTION_COUNT, `Use at most ${MAX_REDACTION_COUNT} boxes.`)
    ),
    []
  )
});
