import { DomainError } from "@fyraften/domain";
import { recordDecision } from "../club/recordDecision.js";
import { requireOtherUser } from "../club/requireOtherUser.js";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { createProfileChangeRepository } from "../database/repositories/profileChangeRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { deleteImages, discardImages } from "../images/imageReferences.js";
import { syncMemberCopies } from "../members/memberCopiesService.js";
import { buildChangeApprovedMessage, buildChangeRejectedMessage } from "./profileMessages.js";

export async function approveProfileChange({ database, fileStore, caller, input, now }) {
  const imageUrls = await database.runTransaction(async (transaction) => {
    const { change, user } = await getPendingChange(transaction, { caller, input });
    const fullName = change.fullName ?? change.currentFullName;
    const photoUrl = change.photoUrl ?? change.currentPhotoUrl;
    const replacedUrls = change.photoUrl ? [change.currentPhotoUrl] : [];

    await createMemberRepository(transaction).updateMember(user.id, { fullName, photoUrl });
    await createProfileChangeRepository(transaction).deleteChange(user.id);
    await discardImages(transaction, replacedUrls);
    await recordDecision(transaction, {
      action: "profile_change_approved",
      message: buildChangeApprovedMessage({ fullName }),
      targetName: fullName,
      user,
      caller,
      now
    });
    return replacedUrls;
  });

  await Promise.all([
    syncMemberCopies({ database, userId: input.memberUserId, now }),
    deleteImages({ database, fileStore, imageUrls })
  ]);
}

export async function rejectProfileChange({ database, fileStore, caller, input, now }) {
  const { note } = input;
  const imageUrls = await database.runTransaction(async (transaction) => {
    const { change, user } = await getPendingChange(transaction, { caller, input });
    const fullName = change.currentFullName;

    await createProfileChangeRepository(transaction).markRejected(user.id, note);
    await discardImages(transaction, [change.photoUrl]);
    await recordDecision(transaction, {
      action: "profile_change_rejected",
      message: buildChangeRejectedMessage({ fullName, note }),
      targetName: fullName,
      note,
      user,
      caller,
      now
    });
    return [change.photoUrl];
  });
  await deleteImages({ database, fileStore, imageUrls });
}

async function getPendingChange(transaction, { caller, input: { memberUserId, changeId } }) {
  requireOtherUser(caller, memberUserId);
  const change = await createProfileChangeRepository(transaction).getChange(memberUserId);
  const user = await createUserRepository(transaction).getUser(memberUserId);
  if (!user || change?.changeId !== changeId || change.status !== "pending") {
    throw new DomainError("profile_change_outdated", `changeId ${changeId} is not pending`);
  }
  return { change, user };
}
