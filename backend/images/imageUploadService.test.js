import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import test from "node:test";
import { createAccount } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createTestJpeg, uploadTestImage } from "@fyraften/dev/fixtures/imageFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import sharp from "sharp";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { setDailyCount } from "../tests/setDailyCount.js";

const PROOF = { purpose: "proof" };

test("every stored file of a proof is black where it was covered, and only there", async (t) => {
  const backend = createTestBackend(t);
  const base64 = await createTestJpeg(backend, { width: 320, height: 320, color: "white" });
  const redactions = [{ x: 0.25, y: 0.5, width: 0.5, height: 0.1 }];

  await backend.call("uploadImage", await createAccount(backend), { ...PROOF, base64, redactions });

  const directory = join(backend.fileStore.rootDirectory, "images");
  const fileNames = await readdir(directory);
  assert.equal(fileNames.length, 2);
  for (const fileName of fileNames) {
    const readValues = async (region) =>
      new Set(await sharp(join(directory, fileName)).extract(region).raw().toBuffer());
    assert.deepEqual(
      await readValues({ left: 80, top: 160, width: 160, height: 32 }),
      new Set([0])
    );
    assert.deepEqual(
      await readValues({ left: 0, top: 0, width: 320, height: 160 }),
      new Set([255])
    );
  }
});

test("text that is not a JPEG is refused on its field, and nothing is stored", async (t) => {
  const backend = createTestBackend(t);
  const input = { ...PROOF, base64: "not a photo" };

  const upload = backend.call("uploadImage", await createAccount(backend), input);

  await assertRefusal(upload, "invalid_input", { field: "base64" });
  assert.deepEqual(await backend.listDocuments("images"), []);
});

test("a redaction outside the image is refused", async (t) => {
  const backend = createTestBackend(t);
  const redactions = [{ x: 120, y: 40, width: 80, height: 20 }];

  const upload = uploadTestImage(backend, await createAccount(backend), { ...PROOF, redactions });

  await assertRefusal(upload, "invalid_input", { field: "redactions.0.x" });
});

test("the 50th upload of a day is the last", async (t) => {
  const backend = createTestBackend(t);
  const account = await createAccount(backend);
  await setDailyCount(backend, { action: "upload", userId: account.userId, count: 49 });

  await uploadTestImage(backend, account, PROOF);

  await assertRefusal(uploadTestImage(backend, account, PROOF), "upload_limit_reached");
});

test("only a venue's staff can upload its photo", async (t) => {
  const backend = createTestBackend(t);
  const { venueId, staff } = await createVenue(backend);
  const input = { purpose: "venue_photo", venueId };

  await uploadTestImage(backend, staff, input);

  const upload = uploadTestImage(backend, await createAccount(backend), input);
  await assertRefusal(upload, "permission_denied");
});

test("an upload that finishes after its account was deleted leaves nothing", async (t) => {
  const paths = new Set();
  const fileStore = {
    async saveFile(path) {
      await backend.database.delete(`users/${account.userId}`);
      paths.add(path);
    },
    deleteFile: async (path) => paths.delete(path)
  };
  const backend = createTestBackend(t, { fileStore });
  const account = await createAccount(backend);

  await assertRefusal(uploadTestImage(backend, account, PROOF), "permission_denied");

  assert.deepEqual([...paths, ...(await backend.listDocuments("images"))], []);
});
