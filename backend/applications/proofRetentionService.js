import { createApplicationRepository } from "../database/repositories/applicationRepository.js";
import { deleteImages, discardImages } from "../images/imageReferences.js";

const SWEEP_BATCH_SIZE = 100;

/** A sweep step: deletes each rejected proof whose `proofExpiresAt` has passed. */
export async function deleteRejectedProofs({ database, fileStore, now }) {
  let batch;
  do {
    batch = await createApplicationRepository(database).listWithExpiredProof(now, SWEEP_BATCH_SIZE);
    const applicationIds = batch.map(({ id }) => id);
    const imageUrls = await database.runTransaction((transaction) =>
      discardProofs(transaction, applicationIds)
    );
    await deleteImages({ database, fileStore, imageUrls });
  } while (batch.length === SWEEP_BATCH_SIZE);
}

// The applications are read again, because a resubmission can have taken over a proof meanwhile.
async function discardProofs(transaction, applicationIds) {
  const applications = createApplicationRepository(transaction);
  const expiredApplications = (await applications.getApplications(applicationIds)).filter(Boolean);
  const imageUrls = expiredApplications.map(({ proofUrl }) => proofUrl);

  await discardImages(transaction, imageUrls);
  for (const { id } of expiredApplications) {
    await applications.updateApplication(id, { proofUrl: null, proofExpiresAt: null });
  }
  return imageUrls;
}
