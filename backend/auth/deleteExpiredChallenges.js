import { createChallengeRepository } from "../database/repositories/challengeRepository.js";
import { createRateLimitRepository } from "../database/repositories/rateLimitRepository.js";

const PAGE_SIZE = 200;

/** Deletes expired codes and the rate-limit counters whose window has ended. */
export async function deleteExpiredChallenges({ database, now }) {
  let isPageFull;
  do {
    // In a transaction, so that a counter restarted at this moment is kept.
    isPageFull = await database.runTransaction((transaction) => deletePage(transaction, now));
  } while (isPageFull);
}

async function deletePage(transaction, now) {
  const challenges = createChallengeRepository(transaction);
  const rateLimits = createRateLimitRepository(transaction);
  const expiredChallenges = await challenges.listExpired(now, PAGE_SIZE);
  const expiredCounters = await rateLimits.listExpired(now, PAGE_SIZE);

  for (const { id } of expiredChallenges) await challenges.deleteChallenge(id);
  for (const { id } of expiredCounters) await rateLimits.deleteCounter(id);
  return expiredChallenges.length === PAGE_SIZE || expiredCounters.length === PAGE_SIZE;
}
