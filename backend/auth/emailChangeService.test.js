import assert from "node:assert/strict";
import test from "node:test";
import { createAccount } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { MINUTE_MS } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { requestTestCode, signInWithCode } from "../tests/requestTestCode.js";
import { eraseAuthData } from "./authPersonalData.js";

const NEW_EMAIL = "new@example.com";

function requestChangeCode(backend, account, email = NEW_EMAIL) {
  return requestTestCode(backend, email, { functionName: "requestEmailChange", account });
}

async function changeEmail(backend, account) {
  await backend.call("confirmEmailChange", account, await requestChangeCode(backend, account));
  backend.clock.advance(MINUTE_MS);
}

test("the code goes to the new address only", async (t) => {
  const backend = createTestBackend(t);

  await requestChangeCode(backend, await createAccount(backend));

  assert.deepEqual(
    backend.sentMessages.map(({ to }) => to),
    [NEW_EMAIL]
  );
});

test("after the change the new address opens the same account", async (t) => {
  const backend = createTestBackend(t);
  const account = await createAccount(backend);

  await changeEmail(backend, account);

  assert.equal((await signInWithCode(backend, NEW_EMAIL)).uid, account.userId);
});

test("after the change the previous address no longer opens the account", async (t) => {
  const backend = createTestBackend(t);
  const account = await createAccount(backend);

  await changeEmail(backend, account);

  assert.notEqual((await signInWithCode(backend, account.email)).uid, account.userId);
});

test("the previous address is told about the change", async (t) => {
  const backend = createTestBackend(t);
  const account = await createAccount(backend);

  await changeEmail(backend, account);

  const [{ to, message }] = await backend.listDocuments("mailQueue");
  assert.deepEqual([to, message.subject], [account.email, "Your Fyraften address has changed"]);
});

test("a venue's staff list shows the new address", async (t) => {
  const backend = createTestBackend(t);
  const { venueId, staff } = await createVenue(backend);

  await changeEmail(backend, staff);

  const [{ email }] = await backend.listDocuments(`venues/${venueId}/staff`);
  assert.equal(email, NEW_EMAIL);
});

test("another account's address is refused once its code is entered", async (t) => {
  const backend = createTestBackend(t);
  const account = await createAccount(backend);
  await createAccount(backend, { email: NEW_EMAIL });
  const answer = await requestChangeCode(backend, account);

  await assertRefusal(backend.call("confirmEmailChange", account, answer), "email_in_use");
});

test("the current address is refused beside its field", async (t) => {
  const backend = createTestBackend(t);
  const account = await createAccount(backend);

  await assertRefusal(requestChangeCode(backend, account, account.email), "invalid_input", {
    field: "email"
  });
});

test("a code cannot change the address of an account that did not ask for it", async (t) => {
  const backend = createTestBackend(t);
  const answer = await requestChangeCode(backend, await createAccount(backend));
  const otherAccount = await createAccount(backend);

  await assertRefusal(backend.call("confirmEmailChange", otherAccount, answer), "code_expired");
});

test("a code for a change of address does not sign in", async (t) => {
  const backend = createTestBackend(t);
  const answer = await requestChangeCode(backend, await createAccount(backend));

  await assertRefusal(backend.call("verifySignInCode", null, answer), "code_expired");
});

test("erasing a person removes their codes and counters", async (t) => {
  const backend = createTestBackend(t);
  const account = await createAccount(backend);
  await requestTestCode(backend, account.email);
  await requestChangeCode(backend, account);

  await eraseAuthData({ ...backend, userId: account.userId });

  assert.deepEqual(await backend.listDocuments("signInChallenges"), []);
  assert.ok(!JSON.stringify(await backend.listDocuments("rateLimits")).includes(account.userId));
});

test("erasing a person keeps the limits of another address that they named", async (t) => {
  const backend = createTestBackend(t);
  const account = await createAccount(backend);
  await requestChangeCode(backend, account);

  await eraseAuthData({ ...backend, userId: account.userId });

  await assertRefusal(requestTestCode(backend, NEW_EMAIL), "code_requested_too_soon");
});
