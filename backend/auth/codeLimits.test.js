import assert from "node:assert/strict";
import test from "node:test";
import { getWrongCode } from "@fyraften/dev/fixtures/signInFixtures.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { requestTestCode, signInWithCode } from "../tests/requestTestCode.js";
import { deleteExpiredChallenges } from "./deleteExpiredChallenges.js";
import { SIGN_IN_LIMITS } from "./signInLimits.js";

const EMAIL = "anna@example.com";

async function requestCodeEachMinute(backend, codeCount) {
  const answers = [];
  for (let index = 0; index < codeCount; index += 1) {
    answers.push(await requestTestCode(backend, EMAIL));
    backend.clock.advance(MINUTE_MS);
  }
  return answers;
}

async function useAllAttempts(backend, answers) {
  for (const { challengeId, code } of answers) {
    const input = { challengeId, code: getWrongCode(backend, code) };
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await assertRefusal(backend.call("verifySignInCode", null, input), "code_incorrect");
    }
  }
}

test("a second code within 60 seconds is refused", async (t) => {
  const backend = createTestBackend(t);
  await requestTestCode(backend, EMAIL);

  await assertRefusal(requestTestCode(backend, EMAIL), "code_requested_too_soon");
});

test("a sixth code within an hour is refused", async (t) => {
  const backend = createTestBackend(t);
  await requestCodeEachMinute(backend, 5);

  await assertRefusal(requestTestCode(backend, EMAIL), "code_request_limit_reached");
});

test("an address can ask again when its hour has passed", async (t) => {
  const backend = createTestBackend(t);
  await requestCodeEachMinute(backend, 5);
  backend.clock.advance(HOUR_MS);

  await requestTestCode(backend, EMAIL);

  assert.equal(backend.sentMessages.length, 6);
});

test("20 failures in a day block even a right code", async (t) => {
  const backend = createTestBackend(t);
  const [unusedAnswer, ...answers] = await requestCodeEachMinute(backend, 5);
  await useAllAttempts(backend, answers);

  await assertRefusal(
    backend.call("verifySignInCode", null, unusedAnswer),
    "code_failure_limit_reached"
  );
});

test("a blocked address can sign in on the next day", async (t) => {
  const signInLimits = { ...SIGN_IN_LIMITS, maxDailyFailuresPerAddress: 5 };
  const backend = createTestBackend(t, { signInLimits });
  await useAllAttempts(backend, await requestCodeEachMinute(backend, 1));
  await assertRefusal(requestTestCode(backend, EMAIL), "code_failure_limit_reached");
  backend.clock.advance(DAY_MS);

  const { uid } = await signInWithCode(backend, EMAIL);

  assert.equal(typeof uid, "string");
});

test("the limit of one IP address leaves another IP address alone", async (t) => {
  const signInLimits = { ...SIGN_IN_LIMITS, maxHourlySendsPerIp: 1 };
  const backend = createTestBackend(t, { signInLimits });
  const hotel = { ipAddress: "192.0.2.1" };
  await requestTestCode(backend, "bo@example.com", hotel);

  await assertRefusal(requestTestCode(backend, EMAIL, hotel), "code_request_limit_reached");
  await requestTestCode(backend, EMAIL, { ipAddress: "192.0.2.2" });
});

test("requests during an SMTP outage do not count against the address", async (t) => {
  const backend = createTestBackend(t, {
    mailSender: { sendMail: () => Promise.reject(new Error("connection refused")) },
    errorReporter: { reportError() {} }
  });

  for (let requestIndex = 0; requestIndex < 6; requestIndex += 1) {
    await assertRefusal(requestTestCode(backend, EMAIL), "code_not_sent");
  }
});

test("the sweep deletes expired codes and counters, and keeps the rest", async (t) => {
  const backend = createTestBackend(t);
  await requestTestCode(backend, "bo@example.com");
  backend.clock.advance(2 * HOUR_MS);
  const { challengeId } = await requestTestCode(backend, EMAIL);

  await deleteExpiredChallenges({ ...backend, now: backend.clock.getNow() });

  const challenges = await backend.listDocuments("signInChallenges");
  assert.deepEqual(
    challenges.map(({ id }) => id),
    [challengeId]
  );
  assert.equal((await backend.listDocuments("rateLimits")).length, 3);
});
