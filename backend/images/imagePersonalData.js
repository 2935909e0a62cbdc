import { createImageRepository } from "../database/repositories/imageRepository.js";
import { getImageFilePath } from "./getImageFilePath.js";
import { deleteImages, getImageUrls } from "./imageReferences.js";

/** Lists every upload, with the JPEG itself for the person's own photo or proof that is in use. */
export async function exportImageData({ database, fileStore, userId }) {
  const images = await createImageRepository(database).listByOwner(userId);

  async function readBase64({ id, purpose, status }) {
    if (purpose === "venue_photo" || status !== "attached") return null;
    return (await fileStore.readFile(getImageFilePath(id))).toString("base64");
  }

  return {
    images: await Promise.all(
      images.map(async (image) => ({
        purpose: image.purpose,
        uploadedAt: image.createdAt.toISOString(),
        jpegBase64: await readBase64(image)
      }))
    )
  };
}

/** A photo that a venue shows belongs to the venue, and only loses its uploader. */
export async function eraseImageData({ database, fileStore, userId }) {
  const repository = createImageRepository(database);
  const images = await repository.listByOwner(userId);
  const isKept = (image) => image.purpose === "venue_photo" && image.status === "attached";

  await Promise.all(images.filter(isKept).map((image) => repository.removeOwner(image.id)));
  await deleteImages({
    database,
    fileStore,
    imageUrls: getImageUrls(images.filter((image) => !isKept(image)))
  });
}
