import { createProfileChangeRepository } from "../database/repositories/profileChangeRepository.js";

export async function exportProfileData({ database, userId }) {
  const change = await createProfileChangeRepository(database).getChange(userId);
  return {
    profileChange: change && {
      fullName: change.fullName,
      hasNewPhoto: change.photoUrl !== null,
      status: change.status,
      reviewerNote: change.reviewerNote,
      submittedAt: change.submittedAt.toISOString()
    }
  };
}

/** The change's photo goes with the person's other images. */
export function eraseProfileData({ database, userId }) {
  return createProfileChangeRepository(database).deleteChange(userId);
}
