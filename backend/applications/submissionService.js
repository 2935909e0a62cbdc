import { createInvalidInputError, DomainError } from "@fyraften/domain";
import { createApplicationRepository } from "../database/repositories/applicationRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { deleteImages, prepareImageAttachment } from "../images/imageReferences.js";
import { deleteExpiredProof, isProofExpired } from "./proofRetentionService.js";

export async function submitApplication({ database, fileStore, caller, input, now }) {
  const { applicationId, previous } = await database.runTransaction(async (transaction) => {
    const applications = createApplicationRepository(transaction);
    const user = await createUserRepository(transaction).getUser(caller.userId);
    const previous = await applications.findLatestAttempt(caller.userId);
    assertCanApply({ user, previous, input, now });

    const attachPhoto = await prepareImageAttachment(transaction, {
      imageUrl: input.photoUrl,
      caller,
      purpose: "member_photo",
      field: "photoUrl"
    });
    const attachProof = await prepareImageAttachment(transaction, {
      imageUrl: input.proofUrl,
      caller,
      purpose: "proof",
      field: "proofUrl"
    });

    await attachPhoto();
    await attachProof();
    if (previous) {
      await applications.updateApplication(previous.id, getSupersededFields(previous, input, now));
    }
    const applicationId = await applications.createApplication({
      ...input,
      userId: caller.userId,
      attemptNumber: (previous?.attemptNumber ?? 0) + 1,
      now
    });
    return { applicationId, previous };
  });

  if (previous) {
    await deleteExpiredProof({ database, fileStore, applicationId: previous.id, now });
    if (previous.photoUrl !== input.photoUrl) {
      await deleteImages({ database, fileStore, imageUrls: [previous.photoUrl] });
    }
  }
  return { applicationId };
}

function assertCanApply({ user, previous, input, now }) {
  if (!user) throw new DomainError("permission_denied", "the caller has no user document");
  if (user.memberStatus !== null) {
    throw new DomainError("already_member", `memberStatus is ${user.memberStatus}, expected null`);
  }
  if (previous?.status === "pending") {
    throw new DomainError("application_pending", `application ${previous.id} is pending`);
  }
  if (previous?.proofUrl === input.proofUrl && isProofExpired(previous, now)) {
    throw createInvalidInputError("proofUrl", "We keep a proof for 30 days. Please add it again.");
  }
}

// A reused proof moves to the new attempt, and a replaced one expires at once.
function getSupersededFields(previous, input, now) {
  return previous.proofUrl === input.proofUrl
    ? { photoUrl: null, proofUrl: null, proofExpiresAt: null }
    : { photoUrl: null, proofExpiresAt: now };
}
