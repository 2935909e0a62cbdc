import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import test from "node:test";
import { createAccount, createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { uploadTestImage } from "@fyraften/dev/fixtures/imageFixtures.js";
import { DAY_MS } from "@fyraften/domain";
import { createTestBackend } from "../tests/createTestBackend.js";
import { deleteUnusedImages } from "./deleteUnusedImages.js";
import { eraseImageData, exportImageData } from "./imagePersonalData.js";
import { discardImages, prepareImageAttachment } from "./imageReferences.js";

const FIELD_REFUSAL = { reason: "invalid_input", message: /^photoUrl is invalid/ };

async function createUpload(t, input = { purpose: "member_photo" }, createOwner = createAccount) {
  const backend = createTestBackend(t);
  const caller = await createOwner(backend);
  const imageUrl = await uploadTestImage(backend, caller, input);

  return {
    backend,
    caller,
    imageUrl,
    attachImage: (overrides) =>
      backend.database.runTransaction(async (transaction) => {
        const reference = { ...input, imageUrl, caller, field: "photoUrl", ...overrides };
        await (
          await prepareImageAttachment(transaction, reference)
        )();
      }),
    sweepAfterDays: (dayCount) =>
      deleteUnusedImages({
        ...backend,
        now: new Date(backend.clock.getNow().getTime() + dayCount * DAY_MS)
      })
  };
}

async function countStoredImages(backend) {
  return {
    recordCount: (await backend.listDocuments("images")).length,
    fileCount: (await readdir(join(backend.fileStore.rootDirectory, "images"))).length
  };
}

test("another person's upload cannot be attached", async (t) => {
  const { attachImage } = await createUpload(t);

  await assert.rejects(attachImage({ caller: { userId: "someone-else" } }), FIELD_REFUSAL);
});

test("a proof cannot be attached as a member's photo", async (t) => {
  const { attachImage } = await createUpload(t, { purpose: "proof" });

  await assert.rejects(attachImage({ purpose: "member_photo" }), FIELD_REFUSAL);
});

test("one venue's photo cannot be attached to another venue", async (t) => {
  const input = { purpose: "venue_photo", venueId: "first" };
  const { attachImage } = await createUpload(t, input, createReviewer);

  await assert.rejects(attachImage({ venueId: "second" }), FIELD_REFUSAL);
});

test("an outside address cannot be attached", async (t) => {
  const { attachImage } = await createUpload(t);

  await assert.rejects(attachImage({ imageUrl: "https://example.com/a.jpg" }), FIELD_REFUSAL);
});

test("an unused upload is kept for 29 days", async (t) => {
  const { backend, sweepAfterDays } = await createUpload(t);

  await sweepAfterDays(29);

  assert.deepEqual(await countStoredImages(backend), { recordCount: 1, fileCount: 2 });
});

test("an unused upload is deleted after 30 days", async (t) => {
  const { backend, sweepAfterDays } = await createUpload(t);

  await sweepAfterDays(30);

  assert.deepEqual(await countStoredImages(backend), { recordCount: 0, fileCount: 0 });
});

test("an attached image is never swept", async (t) => {
  const { backend, attachImage, sweepAfterDays } = await createUpload(t);
  await attachImage();

  await sweepAfterDays(365);

  assert.deepEqual(await countStoredImages(backend), { recordCount: 1, fileCount: 2 });
});

test("the sweep finishes a deletion that was interrupted", async (t) => {
  const { backend, imageUrl, attachImage, sweepAfterDays } = await createUpload(t);
  await attachImage();
  await discardImages(backend.database, [imageUrl]);

  await sweepAfterDays(0);

  assert.deepEqual(await countStoredImages(backend), { recordCount: 0, fileCount: 0 });
});

test("a person's export holds the photo in use", async (t) => {
  const { backend, caller, attachImage } = await createUpload(t);
  await attachImage();

  const { images } = await exportImageData({ ...backend, userId: caller.userId });

  assert.match(images[0].jpegBase64, /^\/9j\//);
});

test("erasing a person deletes their photo", async (t) => {
  const { backend, caller, attachImage } = await createUpload(t);
  await attachImage();

  await eraseImageData({ ...backend, userId: caller.userId });

  assert.deepEqual(await countStoredImages(backend), { recordCount: 0, fileCount: 0 });
});

test("erasing a person leaves a venue's photo without an uploader", async (t) => {
  const input = { purpose: "venue_photo", venueId: "first" };
  const { backend, caller, attachImage } = await createUpload(t, input, createReviewer);
  await attachImage();

  await eraseImageData({ ...backend, userId: caller.userId });

  const images = await backend.listDocuments("images");
  assert.deepEqual(
    images.map(({ ownerUserId }) => ownerUserId),
    [null]
  );
});
