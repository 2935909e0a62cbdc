import { createChallengeRepository } from "../database/repositories/challengeRepository.js";
import { createRateLimitRepository } from "../database/repositories/rateLimitRepository.js";

export async function exportAuthData({ database, userId }) {
  const challenges = await createChallengeRepository(database).listByUser(userId);
  return {
    requestedCodes: challenges.map(({ purpose, email, expiresAt }) => ({
      purpose,
      email,
      expiresAt: expiresAt.toISOString()
    }))
  };
}

/** Deletes the person's unused codes, and their rate-limit counters of every kind. */
export function eraseAuthData({ database, userId }) {
  return database.runBulkWrite(async (writer) => {
    const challenges = createChallengeRepository(writer);
    const rateLimits = createRateLimitRepository(writer);
    for (const { id } of await challenges.listByUser(userId)) challenges.deleteChallenge(id);
    for (const { id } of await rateLimits.listByUser(userId)) rateLimits.deleteCounter(id);
  });
}
