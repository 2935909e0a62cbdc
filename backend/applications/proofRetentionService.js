import { createApplicationRepository } from "../database/repositories/applicationRepository.js";
import { deleteImages } from "../images/imageReferences.js";

const SWEEP_BATCH_SIZE = 100;

/**
 * Deletes an application's proof once `proofExpiresAt` has passed. That field is cleared last, so
 * the sweep finishes a deletion that was interrupted.
 */
export async function deleteExpiredProof({ database, fileStore, applicationId, now }) {
  const application = await createApplicationRepository(database).getApplication(applicationId);
  if (!application || !isProofExpired(application, now)) return;

  await deleteImages({ database, fileStore, imageUrls: [application.proofUrl] });
  await database.runTransaction(async (transaction) => {
    const applications = createApplicationRepository(transaction);
    if (!(await applications.getApplication(applicationId))) return;
    await applications.updateApplication(applicationId, { proofUrl: null, proofExpiresAt: null });
  });
}

/** A sweep step. It also removes any proof that an interrupted approval left behind. */
export async function deleteRejectedProofs({ database, fileStore, now }) {
  const applications = createApplicationRepository(database);
  let batch;
  do {
    batch = await applications.listWithExpiredProof(now, SWEEP_BATCH_SIZE);
    await Promise.all(
      batch.map(({ id }) => deleteExpiredProof({ database, fileStore, applicationId: id, now }))
    );
  } while (batch.length === SWEEP_BATCH_SIZE);
}

export function isProofExpired({ proofExpiresAt }, now) {
  return proofExpiresAt !== null && proofExpiresAt <= now;
}
