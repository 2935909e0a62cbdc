import assert from "node:assert/strict";
import test from "node:test";
import { MAX_IMAGE_BYTES } from "@fyraften/domain";
import sharp from "sharp";
import { reencodeImage } from "./reencodeImage.js";

const START_OF_FRAME_MARKER = Buffer.from([0xff, 0xc0]);
const BASE64_REFUSAL = { reason: "invalid_input", message: /^base64 is invalid/ };

function createWhiteImage(width = 200, height = 100) {
  return sharp({ create: { width, height, channels: 3, background: "white" } });
}

function createRotatedJpegWithGps() {
  return createWhiteImage()
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "55/1 40/1 34/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

function reencodeProof(buffer, redactions = []) {
  return reencodeImage({ buffer, purpose: "proof", redactions });
}

async function getMeanBrightness(buffer, region) {
  const pixels = await sharp(buffer).extract(region).greyscale().raw().toBuffer();
  return Math.round(pixels.reduce((sum, value) => sum + value, 0) / pixels.length);
}

test("a rotated photo becomes an upright JPEG", async () => {
  const { full } = await reencodeProof(await createRotatedJpegWithGps());

  const { format, width, height } = await sharp(full).metadata();
  assert.deepEqual({ format, width, height }, { format: "jpeg", width: 100, height: 200 });
});

test("GPS data is dropped from the image and its thumbnail", async () => {
  const source = await createRotatedJpegWithGps();
  assert.ok((await sharp(source).metadata()).exif);

  const { full, thumbnail } = await reencodeProof(source);

  assert.equal((await sharp(full).metadata()).exif, undefined);
  assert.equal((await sharp(thumbnail).metadata()).exif, undefined);
});

test("a redaction is placed on the upright image", async () => {
  const topHalf = { x: 0, y: 0, width: 1, height: 0.5 };

  const { full } = await reencodeProof(await createRotatedJpegWithGps(), [topHalf]);

  assert.equal(await getMeanBrightness(full, { left: 0, top: 0, width: 100, height: 96 }), 0);
  assert.equal(await getMeanBrightness(full, { left: 0, top: 104, width: 100, height: 96 }), 255);
});

test("a redaction that runs past the right edge does not wrap to the left", async () => {
  const source = await createWhiteImage().jpeg().toBuffer();

  const { full } = await reencodeProof(source, [{ x: 0.8, y: 0, width: 0.5, height: 1 }]);

  assert.equal(await getMeanBrightness(full, { left: 160, top: 0, width: 40, height: 100 }), 0);
  assert.equal(await getMeanBrightness(full, { left: 0, top: 0, width: 152, height: 100 }), 255);
});

for (const colorSpace of ["b-w", "cmyk"]) {
  test(`a redaction is black in a ${colorSpace} scan`, async () => {
    const source = await createWhiteImage().toColorspace(colorSpace).jpeg().toBuffer();

    const { full } = await reencodeProof(source, [{ x: 0, y: 0, width: 0.4, height: 1 }]);

    assert.equal(await getMeanBrightness(full, { left: 0, top: 0, width: 80, height: 100 }), 0);
  });
}

test("a member's photo is reduced to 1024 pixels and its thumbnail to 384", async () => {
  const buffer = await createWhiteImage(1500, 1500).jpeg().toBuffer();

  const { full, thumbnail } = await reencodeImage({
    buffer,
    purpose: "member_photo",
    redactions: []
  });

  assert.equal((await sharp(full).metadata()).width, 1024);
  assert.equal((await sharp(thumbnail).metadata()).width, 384);
});

test("a PNG is refused", async () => {
  await assert.rejects(reencodeProof(await createWhiteImage().png().toBuffer()), BASE64_REFUSAL);
});

test("a truncated JPEG is refused", async () => {
  const source = await createWhiteImage(800, 800).jpeg().toBuffer();

  await assert.rejects(reencodeProof(source.subarray(0, source.length / 2)), BASE64_REFUSAL);
});

test("a JPEG one byte over 2 MB is refused", async () => {
  const source = Buffer.concat([await createWhiteImage().jpeg().toBuffer()], MAX_IMAGE_BYTES + 1);

  await assert.rejects(reencodeProof(source), { message: /under 2 MB/ });
});

test("a small JPEG that declares 30,000 by 30,000 pixels is refused from its header", async () => {
  const source = await createWhiteImage().jpeg().toBuffer();
  const frameOffset = source.indexOf(START_OF_FRAME_MARKER);
  source.writeUInt16BE(30_000, frameOffset + 5);
  source.writeUInt16BE(30_000, frameOffset + 7);

  await assert.rejects(reencodeProof(source), { message: /too many pixels/ });
});
