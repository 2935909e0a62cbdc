import assert from "node:assert/strict";
import test from "node:test";
import { changeAccess, createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { uploadTestImage } from "@fyraften/dev/fixtures/imageFixtures.js";
import {
  createMemberWithPhoto,
  createProfileChange
} from "@fyraften/dev/fixtures/profileFixtures.js";
import { getImageUrls } from "../images/imageReferences.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";

const NEW_NAME = "Anne-Marie O'Neill";
const NOTE = "The photo is too dark.";

async function createPendingChange(t, { hasPhoto = true } = {}) {
  const backend = createTestBackend(t);
  const [member, reviewer] = await Promise.all([
    createMemberWithPhoto(backend),
    createReviewer(backend)
  ]);
  const photoUrl = hasPhoto
    ? await uploadTestImage(backend, member, { purpose: "member_photo" })
    : null;
  const decision = await createProfileChange(backend, member, { fullName: NEW_NAME, photoUrl });

  return {
    backend,
    member,
    photoUrl,
    approveChange: (account = reviewer) => backend.call("approveProfileChange", account, decision),
    rejectChange: (note = NOTE) =>
      backend.call("rejectProfileChange", reviewer, { ...decision, note }),
    listImageUrls: async () => getImageUrls(await backend.listDocuments("images"))
  };
}

test("an approval puts the new name and photo on the card", async (t) => {
  const { backend, photoUrl, approveChange } = await createPendingChange(t);

  await approveChange();

  const [card] = await backend.listDocuments("members");
  assert.deepEqual([card.fullName, card.photoUrl], [NEW_NAME, photoUrl]);
});

test("an approved photo replaces the previous one in storage", async (t) => {
  const { photoUrl, approveChange, listImageUrls } = await createPendingChange(t);

  await approveChange();

  assert.deepEqual(await listImageUrls(), [photoUrl]);
});

test("an approved name keeps the card's photo", async (t) => {
  const { member, approveChange, listImageUrls } = await createPendingChange(t, {
    hasPhoto: false
  });

  await approveChange();

  assert.deepEqual(await listImageUrls(), [member.photoUrl]);
});

test("a decision is audited", async (t) => {
  const { backend, member, approveChange } = await createPendingChange(t);

  await approveChange();

  const [{ action, targetUserId }] = await backend.listDocuments("auditEntries");
  assert.deepEqual([action, targetUserId], ["profile_change_approved", member.userId]);
});

test("a rejection stores the note on the change", async (t) => {
  const { backend, rejectChange } = await createPendingChange(t);

  await rejectChange();

  const [change] = await backend.listDocuments("profileChanges");
  assert.deepEqual([change.status, change.reviewerNote], ["rejected", NOTE]);
});

test("a rejection mails the note to the member", async (t) => {
  const { backend, member, rejectChange } = await createPendingChange(t);

  await rejectChange();

  const [mail] = await backend.listDocuments("mailQueue");
  assert.deepEqual([mail.to, mail.message.quote], [member.email, NOTE]);
});

test("a rejected photo is deleted", async (t) => {
  const { member, rejectChange, listImageUrls } = await createPendingChange(t);

  await rejectChange();

  assert.deepEqual(await listImageUrls(), [member.photoUrl]);
});

test("a rejection needs a note", async (t) => {
  const { rejectChange } = await createPendingChange(t);

  await assertRefusal(rejectChange("  "), "invalid_input", { field: "note" });
});

test("a change that was replaced after the reviewer saw it cannot be approved", async (t) => {
  const { backend, member, approveChange } = await createPendingChange(t);
  await backend.call("submitProfileChange", member, { fullName: "Someone Else" });

  await assertRefusal(approveChange(), "profile_change_outdated");
});

test("a rejected change cannot be approved afterwards", async (t) => {
  const { approveChange, rejectChange } = await createPendingChange(t);
  await rejectChange();

  await assertRefusal(approveChange(), "profile_change_outdated");
});

test("a member cannot decide a change", async (t) => {
  const { member, approveChange } = await createPendingChange(t);

  await assertRefusal(approveChange(member), "permission_denied");
});

test("a reviewer cannot decide her own change", async (t) => {
  const { backend, member, approveChange } = await createPendingChange(t);
  await changeAccess(backend, member, { isReviewer: true });

  await assertRefusal(approveChange(member), "self_review_forbidden");
});
