import { randomInt, randomUUID } from "node:crypto";
import { CODE_LENGTH, CODE_LIFETIME_MS, DomainError, SECOND_MS } from "@fyraften/domain";
import { createChallengeRepository } from "../database/repositories/challengeRepository.js";
import { createRateLimitRepository } from "../database/repositories/rateLimitRepository.js";
import { renderMail } from "../notifications/renderMail.js";
import { getAddressCounters, getIpCounter } from "./codeLimits.js";
import { computeHmac, isSameHmac } from "./computeHmac.js";
import { requireBelowLimit } from "./rateLimitService.js";

// Shorter than the phone's request timeout, so that it gets the refusal.
const SEND_TIMEOUT_MS = 12 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 5;

/** Mails `buildMessage(code)` to `email`, and returns the `{ challengeId }` that the code answers. */
export async function sendChallenge(context, { purpose, email, buildMessage }) {
  const { getHmacSecret, getContactEmail, mailSender, errorReporter } = context;
  const challengeId = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const codeHash = hashCode(getHmacSecret(), challengeId, code);
  await storeChallenge(context, { challengeId, purpose, email, codeHash });

  try {
    const mail = { to: email, ...renderMail(buildMessage(code), getContactEmail()) };
    await mailSender.sendMail(mail, { timeoutMs: SEND_TIMEOUT_MS });
  } catch (error) {
    await errorReporter.reportError(error, { functionName: "sendChallenge" });
    await cancelChallenge(context, { challengeId, email });
    throw new DomainError("code_not_sent", `the ${purpose} mail was not accepted`);
  }
  return { challengeId };
}

/** Checks `input.code` against `input.challengeId`, uses the challenge up, and returns its address. */
export async function consumeChallenge(context, purpose) {
  const { database, getHmacSecret, caller, input, now } = context;

  // A wrong code is returned instead of thrown, or its count would roll back.
  const { email, refusal } = await database.runTransaction(async (transaction) => {
    const challenges = createChallengeRepository(transaction);
    const challenge = await challenges.getChallenge(input.challengeId);
    requireOpenChallenge({ challenge, purpose, caller, now });
    const { failures } = await getAddressCounters(transaction, context, challenge.email);
    requireBelowLimit(failures, now);

    if (!isSameHmac(hashCode(getHmacSecret(), challenge.id, input.code), challenge.codeHash)) {
      await challenges.addFailure(challenge);
      await createRateLimitRepository(transaction).incrementCounter(failures);
      return { refusal: createWrongCodeError(MAX_ATTEMPT_COUNT - challenge.failureCount - 1) };
    }

    await challenges.deleteChallenge(challenge.id);
    return { email: challenge.email };
  });
  if (refusal) throw refusal;

  await deleteOtherChallenges(database, email);
  return email;
}

async function deleteOtherChallenges(database, email) {
  const challenges = createChallengeRepository(database);
  for (const { id } of await challenges.listByEmail(email)) await challenges.deleteChallenge(id);
}

function storeChallenge(context, challenge) {
  const { database, caller, now } = context;

  return database.runTransaction(async (transaction) => {
    const [{ ownerUserId, failures, hourlySends, recentSends }, ipSends] = await Promise.all([
      getAddressCounters(transaction, context, challenge.email),
      getIpCounter(transaction, context, challenge.email)
    ]);
    const sendCounters = [hourlySends, ipSends, recentSends];
    for (const counter of [failures, ...sendCounters]) requireBelowLimit(counter, now);

    await Promise.all(sendCounters.map(createRateLimitRepository(transaction).incrementCounter));
    await createChallengeRepository(transaction).createChallenge({
      ...challenge,
      userId: caller?.userId ?? ownerUserId,
      expiresAt: new Date(now.getTime() + CODE_LIFETIME_MS)
    });
  });
}

// Retries during an SMTP outage must not lock the address out. The IP address's count stays.
function cancelChallenge(context, { challengeId, email }) {
  return context.database.runTransaction(async (transaction) => {
    const rateLimits = createRateLimitRepository(transaction);
    const { hourlySends, recentSends } = await getAddressCounters(transaction, context, email);
    await rateLimits.decrementCounter(hourlySends);
    await rateLimits.deleteCounter(recentSends.id);
    await createChallengeRepository(transaction).deleteChallenge(challengeId);
  });
}

function requireOpenChallenge({ challenge, purpose, caller, now }) {
  const isOpen =
    challenge?.purpose === purpose &&
    challenge.expiresAt > now &&
    (caller === null || caller.userId === challenge.userId);
  if (!isOpen) throw new DomainError("code_expired", "challengeId is unknown, used or expired");
  if (challenge.failureCount >= MAX_ATTEMPT_COUNT) {
    throw new DomainError("code_attempts_exhausted", `${MAX_ATTEMPT_COUNT} attempts have failed`);
  }
}

function createWrongCodeError(remainingAttemptCount) {
  return new DomainError("code_incorrect", "code does not match", { remainingAttemptCount });
}

function hashCode(secret, challengeId, code) {
  return computeHmac(secret, "code", challengeId, code);
}
