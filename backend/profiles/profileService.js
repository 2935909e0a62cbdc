import { createInvalidInputError } from "@fyraften/domain";
import { createProfileChangeRepository } from "../database/repositories/profileChangeRepository.js";
import { deleteImages, discardImages, prepareImageAttachment } from "../images/imageReferences.js";
import { updateOwnMember } from "../members/memberCopiesService.js";
import { getActiveCaller } from "../members/memberProfiles.js";

/** Changes the role and workplace, which need no review. */
export function updateProfile({ database, caller, input, now }) {
  return updateOwnMember({ database, caller, fields: input, now });
}

/** Sends a new name or photo to the reviewers. The card stays as it is until one approves. */
export async function submitProfileChange({ database, fileStore, caller, input, now }) {
  const imageUrls = await database.runTransaction(async (transaction) => {
    const changes = createProfileChangeRepository(transaction);
    const member = await getActiveCaller(transaction, caller);
    const fullName = input.fullName === member.fullName ? null : input.fullName;
    const photoUrl = input.photoUrl === member.photoUrl ? null : input.photoUrl;
    if (!fullName && !photoUrl) {
      throw createInvalidInputError("fullName", "Change your name or your photo first.");
    }

    const earlierChange = await changes.getChange(caller.userId);
    if (photoUrl) {
      const attachPhoto = await prepareImageAttachment(transaction, {
        imageUrl: photoUrl,
        caller,
        purpose: "member_photo",
        field: "photoUrl"
      });
      await attachPhoto();
    }
    const replacedUrls = [earlierChange?.photoUrl].filter((imageUrl) => imageUrl !== photoUrl);
    await discardImages(transaction, replacedUrls);
    await changes.setChange({ member, fullName, photoUrl, now });
    return replacedUrls;
  });
  await deleteImages({ database, fileStore, imageUrls });
}

/** Removes the caller's waiting or rejected change, if there is one. */
export async function withdrawProfileChange({ database, fileStore, caller }) {
  const imageUrls = await database.runTransaction(async (transaction) => {
    const changes = createProfileChangeRepository(transaction);
    const withdrawnUrls = [(await changes.getChange(caller.userId))?.photoUrl];
    await discardImages(transaction, withdrawnUrls);
    await changes.deleteChange(caller.userId);
    return withdrawnUrls;
  });
  await deleteImages({ database, fileStore, imageUrls });
}
