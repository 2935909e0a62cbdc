import { createApplicationRepository } from "../database/repositories/applicationRepository.js";
import { deleteImages, discardImages } from "../images/imageReferences.js";

const SWEEP_BATCH_SIZE = 100;

/** A sweep step: deletes each rejected proof whose `proofExpiresAt` has passed. */
export async function deleteRejectedProofs({ database, fileStore, now }) {
  let imageUrls;
  do {
    imageUrls = await database.runTransaction((transaction) =>
      discardExpiredProofs(transaction, now)
    );
    await deleteImages({ database, fileStore, imageUrls });
  } while (imageUrls.length === SWEEP_BATCH_SIZE);
}

async function discardExpiredProofs(transaction, now) {
  const applications = createApplicationRepository(transaction);
  const expiredApplications = await applications.listWithExpiredProof(now, SWEEP_BATCH_SIZE);
  const imageUrls = expiredApplications.map(({ proofUrl }) => proofUrl);

  await discardImages(transaction, imageUrls);
  for (const { id } of expiredApplications) {
    await applications.updateApplication(id, { proofUrl: null, proofExpiresAt: null });
  }
  return imageUrls;
}
