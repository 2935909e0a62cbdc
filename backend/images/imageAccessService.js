import { DomainError, parseImageUrl } from "@fyraften/domain";
import { createImageRepository } from "../database/repositories/imageRepository.js";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { getImageFilePath } from "./getImageFilePath.js";

/**
 * Returns `{ purpose, buffer }` of `imageUrl` in `size`. `loadCaller` is called only for an image
 * that is not public.
 */
export async function readImage({ database, fileStore, imageUrl, size, loadCaller }) {
  const imageId = parseImageUrl(imageUrl);
  const image = imageId && (await createImageRepository(database).getImage(imageId));
  if (!image || image.status === "discarded") {
    throw new DomainError("not_found", "imageUrl names no stored image");
  }

  const isPublic = image.purpose === "venue_photo";
  if (!isPublic && !(await canViewImage({ database, image, caller: await loadCaller() }))) {
    throw new DomainError("permission_denied", `the caller cannot view this ${image.purpose}`);
  }
  return {
    purpose: image.purpose,
    buffer: await fileStore.readFile(getImageFilePath(imageId, size))
  };
}

async function canViewImage({ database, image, caller }) {
  if (caller.isReviewer || caller.userId === image.ownerUserId) return true;
  if (image.purpose !== "member_photo") return false;
  if (caller.memberStatus !== "active" && caller.venueIds.length === 0) return false;

  const owner = await createMemberRepository(database).getMember(image.ownerUserId);
  return owner?.status === "active" && parseImageUrl(owner.photoUrl) === image.id;
}
