import { DAY_MS } from "@fyraften/domain";

/** Sets the counter that consumeDailyLimit keeps for `action` by the account. */
export function setDailyCount({ database, clock }, { action, userId, count }) {
  const expiresAt = new Date(clock.getNow().getTime() + DAY_MS);
  return database.set(`rateLimits/${action}_${userId}`, { userId, count, expiresAt });
}
