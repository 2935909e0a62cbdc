import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createMember,
  createReviewer,
  changeAccess
} from "@fyraften/dev/fixtures/accountFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";

async function createClub(testContext) {
  const backend = createTestBackend(testContext);
  const [reviewer, member] = await Promise.all([createReviewer(backend), createMember(backend)]);
  const memberUserId = member.userId;
  return {
    backend,
    member,
    suspendMember: ({ caller = reviewer, ...input } = {}) =>
      backend.call("suspendMember", caller, { memberUserId, note: "Card was lent out.", ...input }),
    reinstateMember: (caller = reviewer) =>
      backend.call("reinstateMember", caller, { memberUserId })
  };
}

test("suspension stores the note on the card", async (t) => {
  const { backend, member, suspendMember } = await createClub(t);

  await suspendMember();

  const card = await backend.database.get(`members/${member.userId}`);
  assert.deepEqual([card.status, card.suspensionNote], ["suspended", "Card was lent out."]);
});

test("suspension mails the note to the member", async (t) => {
  const { backend, member, suspendMember } = await createClub(t);

  await suspendMember();

  const [mail] = await backend.listDocuments("mailQueue");
  assert.deepEqual([mail.to, mail.message.quote], [member.email, "Card was lent out."]);
});

test("a token from before the suspension is refused at once", async (t) => {
  const { backend, member, suspendMember } = await createClub(t);
  const memberWithOldToken = await backend.captureClaims(member);

  await suspendMember();

  await assertRefusal(
    backend.call("searchMembers", memberWithOldToken, { query: "test" }),
    "member_suspended"
  );
});

test("suspension needs a note", async (t) => {
  const { suspendMember } = await createClub(t);

  await assertRefusal(suspendMember({ note: "" }), "invalid_input", { field: "note" });
});

test("a second suspension is refused", async (t) => {
  const { suspendMember } = await createClub(t);
  await suspendMember();

  await assertRefusal(suspendMember(), "already_suspended");
});

test("an unknown member cannot be suspended", async (t) => {
  const { suspendMember } = await createClub(t);

  await assertRefusal(suspendMember({ memberUserId: "unknown" }), "not_found");
});

test("only a reviewer can suspend", async (t) => {
  const { backend, suspendMember } = await createClub(t);

  await assertRefusal(suspendMember({ caller: await createMember(backend) }), "permission_denied");
});

test("reinstatement restores the member's claims", async (t) => {
  const { backend, member, suspendMember, reinstateMember } = await createClub(t);
  await suspendMember();

  await reinstateMember();

  assert.equal((await backend.captureClaims(member)).claims.memberStatus, "active");
});

test("a reviewer cannot reinstate their own membership", async (t) => {
  const { backend, member, suspendMember, reinstateMember } = await createClub(t);
  await changeAccess(backend, member, { isReviewer: true });
  await suspendMember();

  await assertRefusal(reinstateMember(member), "self_review_forbidden");
});
