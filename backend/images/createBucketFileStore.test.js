import assert from "node:assert/strict";
import test from "node:test";
import { createBucketFileStore } from "./createBucketFileStore.js";

// Follows the documented File methods. It shows the adapter's logic, not Cloud Storage's behaviour.
function createFileStore() {
  const buffersByPath = new Map();
  const bucket = {
    file: (path) => ({
      save: async (buffer) => void buffersByPath.set(path, buffer),
      download: async () => [buffersByPath.get(path)],
      async delete({ ignoreNotFound } = {}) {
        if (!buffersByPath.delete(path) && !ignoreNotFound) throw new Error("No such object");
      }
    })
  };
  return createBucketFileStore(async () => bucket);
}

test("a saved file is read back as its buffer", async () => {
  const fileStore = createFileStore();

  await fileStore.saveFile("images/a.jpg", Buffer.from("content"));

  assert.deepEqual(await fileStore.readFile("images/a.jpg"), Buffer.from("content"));
});

test("deleting a missing file succeeds", async () => {
  await assert.doesNotReject(createFileStore().deleteFile("images/missing.jpg"));
});
