import { DAY_MS } from "@fyraften/domain";
import { createImageRepository } from "../database/repositories/imageRepository.js";
import { deleteImages, discardImages, getImageUrls } from "./imageReferences.js";

const UNUSED_IMAGE_RETENTION_MS = 30 * DAY_MS;
const PAGE_SIZE = 100;

/** Deletes uploads that nothing has used for 30 days, and finishes interrupted deletions. */
export async function deleteUnusedImages({ database, fileStore, now }) {
  const cutoff = new Date(now.getTime() - UNUSED_IMAGE_RETENTION_MS);
  let discardedImages;
  do {
    await discardUnusedPage(database, cutoff);
    discardedImages = await createImageRepository(database).listDiscarded(PAGE_SIZE);
    await deleteImages({ database, fileStore, imageUrls: getImageUrls(discardedImages) });
  } while (discardedImages.length === PAGE_SIZE);
}

// In a transaction, so that an image being attached at this moment is kept.
function discardUnusedPage(database, cutoff) {
  return database.runTransaction(async (transaction) => {
    const images = await createImageRepository(transaction).listUnusedBefore(cutoff, PAGE_SIZE);
    await discardImages(transaction, getImageUrls(images));
  });
}
