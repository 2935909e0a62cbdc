import {
  createInvalidInputError,
  getImageUrl,
  IMAGE_UNAVAILABLE_MESSAGE,
  parseImageUrl
} from "@fyraften/domain";
import { createImageRepository } from "../database/repositories/imageRepository.js";
import { getImageFilePath, IMAGE_SIZES } from "./getImageFilePath.js";

/**
 * Checks that `caller` uploaded `imageUrl` for `purpose`, and refuses on `field` otherwise. Returns
 * the write that marks the image as in use, to be called after the transaction's last read.
 */
export async function prepareImageAttachment(
  transaction,
  { imageUrl, caller, purpose, field, venueId = null }
) {
  const images = createImageRepository(transaction);
  const imageId = parseImageUrl(imageUrl);
  const image = imageId && (await images.getImage(imageId));
  const isUsable =
    image?.ownerUserId === caller.userId &&
    image.purpose === purpose &&
    image.status !== "discarded" &&
    (image.venueId === null || image.venueId === venueId);
  if (!isUsable) throw createInvalidInputError(field, IMAGE_UNAVAILABLE_MESSAGE);

  return () => images.markAttached(imageId);
}

/**
 * Ends access to `imageUrls` in the transaction that drops the references to them. The sweep
 * deletes their files if the deleteImages call that should follow never completes.
 */
export async function discardImages(transaction, imageUrls) {
  const images = createImageRepository(transaction);
  await Promise.all(getImageIds(imageUrls).map(images.markDiscarded));
}

/** Deletes each image's files, then its record. Null entries and missing images are ignored. */
export async function deleteImages({ database, fileStore, imageUrls }) {
  await Promise.all(
    getImageIds(imageUrls).map(async (imageId) => {
      await Promise.all(
        IMAGE_SIZES.map((size) => fileStore.deleteFile(getImageFilePath(imageId, size)))
      );
      await createImageRepository(database).deleteImage(imageId);
    })
  );
}

export function getImageUrls(images) {
  return images.map((image) => getImageUrl(image.id));
}

function getImageIds(imageUrls) {
  return imageUrls.map(parseImageUrl).filter((imageId) => imageId !== null);
}
