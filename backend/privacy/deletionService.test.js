import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createAccount,
  createMember,
  createReviewer
} from "@fyraften/dev/fixtures/accountFixtures.js";
import { createApplicant } from "@fyraften/dev/fixtures/applicationFixtures.js";
import { DAY_MS } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";

test("a deletion request ends access at once, also with the token from before", async (t) => {
  const backend = createTestBackend(t);
  const member = await backend.captureClaims(await createMember(backend));

  await backend.call("requestDeletion", member);

  await assertRefusal(
    backend.call("searchMembers", member, { query: "test" }),
    "permission_denied"
  );
});

test("a deletion request is due in 30 days", async (t) => {
  const backend = createTestBackend(t);

  await backend.call("requestDeletion", await createAccount(backend));

  const [{ requestedAt, deadlineAt }] = await backend.listDocuments("deletionRequests");
  assert.equal(deadlineAt - requestedAt, 30 * DAY_MS);
});

test("a member who asked for deletion is not found while the job runs", async (t) => {
  const backend = createTestBackend(t);
  const member = await createMember(backend);

  await backend.call("requestDeletion", member);

  const { members } = await backend.call("searchMembers", await createMember(backend), {
    query: member.memberNumber
  });
  assert.deepEqual(members, []);
});

test("the same address starts afresh after a deletion", async (t) => {
  const backend = createTestBackend(t);
  const member = await createMember(backend);
  await backend.call("requestDeletion", member);

  const account = await createAccount(backend, { email: member.email });

  assert.notEqual(account.userId, member.userId);
});

test("an approval after a deletion request uses no member number", async (t) => {
  const backend = createTestBackend(t);
  const applicant = await createApplicant(backend);
  await backend.call("requestDeletion", applicant);

  await assert.rejects(
    backend.call("approveApplication", await createReviewer(backend), applicant)
  );

  assert.equal((await createMember(backend)).memberNumber, "M-000001");
});

test("the last reviewer must appoint another before she leaves", async (t) => {
  const backend = createTestBackend(t);

  await assertRefusal(
    backend.call("requestDeletion", await createReviewer(backend)),
    "last_reviewer"
  );
});

test("of the last two reviewers leaving at once, one stays", async (t) => {
  const backend = createTestBackend(t);
  const reviewers = [await createReviewer(backend), await createReviewer(backend)];

  await Promise.allSettled(reviewers.map((reviewer) => backend.call("requestDeletion", reviewer)));

  assert.equal((await backend.listDocuments("users")).length, 1);
});

test("a reviewer requests the deletion for a person who wrote to the club", async (t) => {
  const backend = createTestBackend(t);
  const member = await createMember(backend);

  await backend.call("requestDeletionByEmail", await createReviewer(backend), {
    email: member.email
  });

  const requests = await backend.listDocuments("deletionRequests");
  assert.deepEqual(
    requests.map(({ userId }) => userId),
    [member.userId]
  );
});

test("a member cannot request another person's deletion", async (t) => {
  const backend = createTestBackend(t);
  const { email } = await createMember(backend);

  await assertRefusal(
    backend.call("requestDeletionByEmail", await createMember(backend), { email }),
    "permission_denied"
  );
});
