import { DAY_MS, DomainError } from "@fyraften/domain";
import { createRateLimitRepository } from "../database/repositories/rateLimitRepository.js";

/** Counts one `action` by `userId`, and throws `reason` once `limit` is reached in 24 hours. */
export function consumeDailyLimit({ database, action, userId, limit, reason, now }) {
  return database.runTransaction(async (transaction) => {
    const rateLimits = createRateLimitRepository(transaction);
    const key = `${action}_${userId}`;
    const counter = await rateLimits.getCounter({ key, windowMs: DAY_MS, now, userId });
    if (counter.count >= limit) {
      throw new DomainError(reason, `${action} count has reached the daily limit ${limit}`, {
        retryAfterMs: counter.expiresAt - now
      });
    }
    await rateLimits.incrementCounter(counter);
  });
}
