import { DAY_MS, HOUR_MS } from "@fyraften/domain";
import { createAccountEmailRepository } from "../database/repositories/accountEmailRepository.js";
import { createRateLimitRepository } from "../database/repositories/rateLimitRepository.js";
import { computeHmac } from "./computeHmac.js";

/**
 * Reads the counters that limit codes for `email`, each with its `limit` and refusal `reason`.
 * `ownerUserId` is the account that has the address, or null.
 */
export async function getAddressCounters(transaction, context, email) {
  const limits = getLimits(context, email);
  const ownerUserId = await createAccountEmailRepository(transaction).findUserId(email);
  const getCounter = (definition) =>
    getLimitedCounter(transaction, context, { ...definition, subject: email, userId: ownerUserId });

  const [failures, hourlySends, recentSends] = await Promise.all([
    getCounter({
      name: "codeFailures",
      windowMs: DAY_MS,
      limit: limits.maxDailyFailuresPerAddress,
      reason: "code_failure_limit_reached"
    }),
    getCounter({
      name: "hourlyCodes",
      windowMs: HOUR_MS,
      limit: limits.maxHourlySendsPerAddress,
      reason: "code_request_limit_reached"
    }),
    getCounter({
      name: "recentCodes",
      windowMs: limits.resendIntervalMs,
      limit: 1,
      reason: "code_requested_too_soon"
    })
  ]);
  return { ownerUserId, failures, hourlySends, recentSends };
}

export function getIpCounter(transaction, context, email) {
  return getLimitedCounter(transaction, context, {
    name: "hourlyCodesByIp",
    subject: context.ipAddress,
    windowMs: HOUR_MS,
    limit: getLimits(context, email).maxHourlySendsPerIp,
    reason: "code_request_limit_reached"
  });
}

function getLimits({ signInLimits }, email) {
  return { ...signInLimits, ...signInLimits.getOverrides?.(email) };
}

// The key is an HMAC, so that no counter reveals an e-mail address or an IP address.
async function getLimitedCounter(transaction, { getHmacSecret, now }, definition) {
  const { name, subject, windowMs, userId, limit, reason } = definition;
  const key = `${name}_${computeHmac(getHmacSecret(), name, subject)}`;
  const rateLimits = createRateLimitRepository(transaction);
  return { ...(await rateLimits.getCounter({ key, windowMs, now, userId })), limit, reason };
}
