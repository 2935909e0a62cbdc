import { DomainError } from "@fyraften/domain";
import { createApplicationRepository } from "../database/repositories/applicationRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { deleteImages, discardImages, prepareImageAttachment } from "../images/imageReferences.js";

export async function submitApplication({ database, fileStore, caller, input, now }) {
  const { userId } = caller;
  const latestAttempt = await createApplicationRepository(database).findLatestAttempt(userId);
  const attemptNumber = (latestAttempt?.attemptNumber ?? 0) + 1;

  const { applicationId, replacedImageUrls } = await database.runTransaction(
    async (transaction) => {
      const applications = createApplicationRepository(transaction);
      const user = await createUserRepository(transaction).getUser(userId);
      const previousAttempt = await applications.getAttempt(userId, attemptNumber - 1);
      const concurrentAttempt = await applications.getAttempt(userId, attemptNumber);
      requireEligibleApplicant({ user, previousAttempt, concurrentAttempt });

      await attachImages(transaction, { caller, input });
      const replacedImageUrls = previousAttempt
        ? await releaseImages(transaction, previousAttempt, input)
        : [];
      const applicationId = await applications.createApplication({
        ...input,
        userId,
        attemptNumber,
        now
      });
      return { applicationId, replacedImageUrls };
    }
  );

  await deleteImages({ database, fileStore, imageUrls: replacedImageUrls });
  return { applicationId };
}

function requireEligibleApplicant({ user, previousAttempt, concurrentAttempt }) {
  if (!user) throw new DomainError("permission_denied", "the caller has no user document");
  if (user.memberStatus !== null) {
    throw new DomainError("already_member", `memberStatus is ${user.memberStatus}, expected null`);
  }
  if (concurrentAttempt || previousAttempt?.status === "pending") {
    throw new DomainError("application_pending", "the caller has a pending application");
  }
}

async function attachImages(transaction, { caller, input }) {
  const prepareAttachment = (field, purpose) =>
    prepareImageAttachment(transaction, { imageUrl: input[field], caller, purpose, field });
  const attachPhoto = await prepareAttachment("photoUrl", "member_photo");
  const attachProof = await prepareAttachment("proofUrl", "proof");
  await attachPhoto();
  await attachProof();
}

/** Takes the images off `attempt`. Discards and returns those that `input` does not reuse. */
async function releaseImages(transaction, attempt, input) {
  const replacedImageUrls = [attempt.photoUrl, attempt.proofUrl].filter(
    (imageUrl) => imageUrl !== input.photoUrl && imageUrl !== input.proofUrl
  );
  await discardImages(transaction, replacedImageUrls);
  await createApplicationRepository(transaction).updateApplication(attempt.id, {
    photoUrl: null,
    proofUrl: null,
    proofExpiresAt: null
  });
  return replacedImageUrls;
}
