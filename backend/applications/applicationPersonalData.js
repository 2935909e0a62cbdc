import { createApplicationRepository } from "../database/repositories/applicationRepository.js";
import { deleteImages } from "../images/imageReferences.js";

export async function exportApplicationData({ database, userId }) {
  const attempts = await createApplicationRepository(database).listAttempts(userId);
  return {
    applications: attempts.map((attempt) => ({
      fullName: attempt.fullName,
      jobRole: attempt.jobRole,
      workplace: attempt.workplace,
      status: attempt.status,
      reviewerNote: attempt.reviewerNote,
      isProofStored: attempt.proofUrl !== null,
      submittedAt: attempt.submittedAt.toISOString(),
      decidedAt: attempt.decidedAt?.toISOString() ?? null
    }))
  };
}

export async function eraseApplicationData({ database, fileStore, userId }) {
  const applications = createApplicationRepository(database);
  for (const { id, photoUrl, proofUrl } of await applications.listAttempts(userId)) {
    await deleteImages({ database, fileStore, imageUrls: [photoUrl, proofUrl] });
    await applications.deleteApplication(id);
  }
}
