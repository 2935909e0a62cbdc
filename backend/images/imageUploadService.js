import { randomBytes } from "node:crypto";
import { DomainError, getImageUrl, MAX_DAILY_UPLOAD_COUNT } from "@fyraften/domain";
import { consumeDailyLimit } from "../auth/rateLimitService.js";
import { createImageRepository } from "../database/repositories/imageRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { getImageFilePath, IMAGE_SIZES } from "./getImageFilePath.js";
import { deleteImages } from "./imageReferences.js";
import { reencodeImage } from "./reencodeImage.js";

const IMAGE_ID_BYTES = 16;

export async function uploadImage({ database, fileStore, caller, input, now }) {
  const { purpose, base64, redactions } = input;
  await consumeDailyLimit({
    database,
    action: "upload",
    userId: caller.userId,
    limit: MAX_DAILY_UPLOAD_COUNT,
    reason: "upload_limit_reached",
    now
  });
  const files = await reencodeImage({ buffer: Buffer.from(base64, "base64"), purpose, redactions });

  // The record comes first, so that the sweep finds the files of an interrupted upload.
  const imageId = randomBytes(IMAGE_ID_BYTES).toString("hex");
  await createImageRepository(database).createImage({
    imageId,
    ownerUserId: caller.userId,
    purpose,
    venueId: purpose === "venue_photo" ? input.venueId : null,
    now
  });
  await Promise.all(
    IMAGE_SIZES.map((size) => fileStore.saveFile(getImageFilePath(imageId, size), files[size]))
  );

  const imageUrl = getImageUrl(imageId);
  if (!(await createUserRepository(database).getUser(caller.userId))) {
    await deleteImages({ database, fileStore, imageUrls: [imageUrl] });
    throw new DomainError("permission_denied", "the caller was deleted during the upload");
  }
  return { imageUrl };
}
