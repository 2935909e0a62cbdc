import assert from "node:assert/strict";
import { test } from "node:test";
import { createMember, createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { eraseAuditData } from "./auditPersonalData.js";

async function createClub(testContext) {
  const backend = createTestBackend(testContext);
  const reviewer = await createReviewer(backend, { email: "anna@example.com" });
  return { backend, reviewer };
}

function removeReviewer(backend, caller, { userId }) {
  return backend.call("removeReviewer", caller, { reviewerUserId: userId });
}

test("an address without an account can be made a reviewer", async (t) => {
  const { backend, reviewer } = await createClub(t);

  await backend.call("addReviewer", reviewer, { email: " Bo@Example.com " });

  const { reviewers } = await backend.call("listReviewers", reviewer);
  assert.deepEqual(
    reviewers.map(({ email }) => email),
    ["anna@example.com", "bo@example.com"]
  );
});

test("a reviewer cannot be added twice", async (t) => {
  const { backend, reviewer } = await createClub(t);

  await assertRefusal(
    backend.call("addReviewer", reviewer, { email: reviewer.email }),
    "already_reviewer"
  );
});

test("a member cannot add a reviewer", async (t) => {
  const backend = createTestBackend(t);
  const member = await createMember(backend);

  await assertRefusal(
    backend.call("addReviewer", member, { email: member.email }),
    "permission_denied"
  );
});

test("a removed reviewer keeps their membership", async (t) => {
  const { backend, reviewer } = await createClub(t);
  const member = await createMember(backend);
  await backend.call("addReviewer", reviewer, { email: member.email });

  await removeReviewer(backend, reviewer, member);

  const { claims } = await backend.captureClaims(member);
  assert.deepEqual(claims, { role: "member", memberStatus: "active", venueIds: [] });
});

test("a removed reviewer's old token is refused at once", async (t) => {
  const { backend, reviewer } = await createClub(t);
  const otherReviewer = await backend.captureClaims(await createReviewer(backend));

  await removeReviewer(backend, reviewer, otherReviewer);

  await assertRefusal(backend.call("listReviewers", otherReviewer), "permission_denied");
});

test("the last reviewer cannot be removed", async (t) => {
  const { backend, reviewer } = await createClub(t);

  await assertRefusal(removeReviewer(backend, reviewer, reviewer), "last_reviewer");
});

test("two reviewers who remove each other at once leave one", async (t) => {
  const { backend, reviewer } = await createClub(t);
  const otherReviewer = await createReviewer(backend);

  await Promise.allSettled([
    removeReviewer(backend, reviewer, otherReviewer),
    removeReviewer(backend, otherReviewer, reviewer)
  ]);

  const users = await backend.listDocuments("users");
  assert.equal(users.filter(({ role }) => role === "reviewer").length, 1);
});

test("erasing a person keeps the audit log's actions without their id or address", async (t) => {
  const { backend, reviewer } = await createClub(t);
  await backend.call("addReviewer", reviewer, { email: "bo@example.com" });
  await removeReviewer(backend, reviewer, reviewer);

  await eraseAuditData({ ...backend, userId: reviewer.userId });

  const entries = await backend.listDocuments("auditEntries");
  assert.equal(entries.length, 2);
  assert.doesNotMatch(JSON.stringify(entries), new RegExp(`${reviewer.userId}|${reviewer.email}`));
});
