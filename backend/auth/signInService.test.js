import assert from "node:assert/strict";
import test from "node:test";
import { createAccount, createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { getWrongCode } from "@fyraften/dev/fixtures/signInFixtures.js";
import { MINUTE_MS } from "@fyraften/domain";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { requestTestCode, signInWithCode } from "../tests/requestTestCode.js";

const EMAIL = "anna@example.com";

function verifyCode(backend, answer) {
  return backend.call("verifySignInCode", null, answer);
}

function verifyWrongCode(backend, { challengeId, code }) {
  return verifyCode(backend, { challengeId, code: getWrongCode(backend, code) });
}

test("the right code creates an applicant's account", async (t) => {
  const backend = createTestBackend(t);

  const { uid } = await signInWithCode(backend, EMAIL);

  const [user] = await backend.listDocuments("users");
  assert.deepEqual([user.id, user.email, user.role], [uid, EMAIL, "applicant"]);
});

test("requesting a code creates no account", async (t) => {
  const backend = createTestBackend(t);

  await requestTestCode(backend, EMAIL);

  assert.deepEqual(await backend.listDocuments("users"), []);
});

test("an address with capitals and spaces opens the same account", async (t) => {
  const backend = createTestBackend(t);
  const { userId } = await createAccount(backend, { email: EMAIL });

  const { uid } = await signInWithCode(backend, " Anna@Example.com ");

  assert.equal(uid, userId);
});

test("a known and an unknown address get the same answer and the same mail", async (t) => {
  const backend = createTestBackend(t);
  await createAccount(backend, { email: EMAIL });

  const results = [
    await backend.call("requestSignInCode", null, { email: EMAIL }),
    await backend.call("requestSignInCode", null, { email: "nobody@example.com" })
  ];

  const [knownText, unknownText] = backend.sentMessages.map(({ text }) => text.replace(/\d/g, ""));
  assert.deepEqual(results.map(Object.keys), [["challengeId"], ["challengeId"]]);
  assert.equal(knownText, unknownText);
});

test("a member's custom token carries no claims", async (t) => {
  const backend = createTestBackend(t);
  await createMember(backend, { email: EMAIL });

  const payload = await signInWithCode(backend, EMAIL);

  assert.equal(payload.claims, undefined);
});

test("the code itself is not stored", async (t) => {
  const backend = createTestBackend(t);

  const { code } = await requestTestCode(backend, EMAIL);

  const challenges = await backend.listDocuments("signInChallenges");
  assert.equal(challenges.length, 1);
  assert.doesNotMatch(JSON.stringify(challenges), new RegExp(`\\b${code}\\b`));
});

test("a wrong code is refused with the number of attempts left", async (t) => {
  const backend = createTestBackend(t);
  const answer = await requestTestCode(backend, EMAIL);

  await assertRefusal(verifyWrongCode(backend, answer), "code_incorrect", {
    remainingAttemptCount: 4
  });
});

test("the right code is refused after 5 wrong attempts", async (t) => {
  const backend = createTestBackend(t);
  const answer = await requestTestCode(backend, EMAIL);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await assertRefusal(verifyWrongCode(backend, answer), "code_incorrect");
  }

  await assertRefusal(verifyCode(backend, answer), "code_attempts_exhausted");
});

test("concurrent wrong attempts get no more than 5 guesses", async (t) => {
  const backend = createTestBackend(t);
  const answer = await requestTestCode(backend, EMAIL);

  const errors = await Promise.all(
    Array.from({ length: 6 }, () => verifyWrongCode(backend, answer).catch((error) => error))
  );

  assert.equal(errors.filter(({ details }) => details.reason === "code_incorrect").length, 5);
});

test("a code works after 9 minutes", async (t) => {
  const backend = createTestBackend(t);
  const answer = await requestTestCode(backend, EMAIL);
  backend.clock.advance(9 * MINUTE_MS);

  const { customToken } = await verifyCode(backend, answer);

  assert.equal(typeof customToken, "string");
});

test("a code has expired after 10 minutes", async (t) => {
  const backend = createTestBackend(t);
  const answer = await requestTestCode(backend, EMAIL);
  backend.clock.advance(10 * MINUTE_MS);

  await assertRefusal(verifyCode(backend, answer), "code_expired");
});

test("a code works once", async (t) => {
  const backend = createTestBackend(t);
  const answer = await requestTestCode(backend, EMAIL);
  await verifyCode(backend, answer);

  await assertRefusal(verifyCode(backend, answer), "code_expired");
});

test("signing in removes the address's earlier codes", async (t) => {
  const backend = createTestBackend(t);
  await requestTestCode(backend, EMAIL);
  backend.clock.advance(MINUTE_MS);

  await signInWithCode(backend, EMAIL);

  assert.deepEqual(await backend.listDocuments("signInChallenges"), []);
});

test("an address whose account is still being deleted cannot sign in", async (t) => {
  const backend = createTestBackend(t);
  const { userId } = await createAccount(backend, { email: EMAIL });
  await createUserRepository(backend.database).deleteUser(userId);

  await assertRefusal(signInWithCode(backend, EMAIL), "account_deletion_pending");
});
