import {
  createInvalidInputError,
  IMAGE_TOO_LARGE_MESSAGE,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_SIDES
} from "@fyraften/domain";

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
// Checked against the header before decoding: a few kilobytes can declare gigabytes of pixels.
const MAX_PIXEL_COUNT = 25_000_000;
const THUMBNAIL_SIDE = 384;
const JPEG_QUALITY = 82;

/**
 * Returns `{ full, thumbnail }`: upright JPEGs without metadata, black inside `redactions`.
 * Refuses a `buffer` that is not a JPEG within the size limits.
 */
export async function reencodeImage({ buffer, purpose, redactions }) {
  if (buffer.length > MAX_IMAGE_BYTES) {
    throw createInvalidInputError("base64", IMAGE_TOO_LARGE_MESSAGE);
  }
  if (!buffer.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) throwUnreadableError();

  const { default: sharp } = await import("sharp");
  const source = sharp(buffer, { limitInputPixels: false, failOn: "error" });
  const { width, height } = await source.metadata().catch(throwUnreadableError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw createInvalidInputError(
      "base64",
      "That photo has too many pixels. Choose a smaller one."
    );
  }

  const { data, info } = await source
    .autoOrient()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableError);

  // Painted before resizing, which would otherwise blend covered pixels into their neighbours.
  for (const redaction of redactions) paintBlack(data, info, redaction);

  const encodeJpeg = (side) =>
    sharp(data, { raw: info })
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  const [full, thumbnail] = await Promise.all(
    [MAX_IMAGE_SIDES[purpose], THUMBNAIL_SIDE].map(encodeJpeg)
  );
  return { full, thumbnail };
}

// Edges round outwards, so a partly covered pixel is covered.
function paintBlack(pixels, { width, height, channels }, redaction) {
  const left = Math.floor(redaction.x * width);
  const right = Math.min(Math.ceil((redaction.x + redaction.width) * width), width);
  const top = Math.floor(redaction.y * height);
  const bottom = Math.min(Math.ceil((redaction.y + redaction.height) * height), height);

  for (let row = top; row < bottom; row += 1) {
    pixels.fill(0, (row * width + left) * channels, (row * width + right) * channels);
  }
}

function throwUnreadableError() {
  throw createInvalidInputError("base64", "We couldn't read that photo. Choose a JPEG.");
}
