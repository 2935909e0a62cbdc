import { DAY_MS, DomainError } from "@fyraften/domain";
import { createRateLimitRepository } from "../database/repositories/rateLimitRepository.js";

/** Counts one `action` by `userId`, and throws `reason` once `limit` is reached in 24 hours. */
export function consumeDailyLimit({ database, action, userId, limit, reason, now }) {
  return database.runTransaction(async (transaction) => {
    const rateLimits = createRateLimitRepository(transaction);
    const key = `${action}_${userId}`;
    const counter = await rateLimits.getCounter({ key, windowMs: DAY_MS, now, userId });
    requireBelowLimit({ ...counter, limit, reason }, now);
    await rateLimits.incrementCounter(counter);
  });
}

export function requireBelowLimit({ count, limit, reason, expiresAt }, now) {
  if (count < limit) return;
  throw new DomainError(reason, `count ${count} has reached limit ${limit}`, {
    retryAfterMs: expiresAt - now
  });
}
