import assert from "node:assert/strict";
import test from "node:test";
import { changeAccess, createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { uploadTestImage } from "@fyraften/dev/fixtures/imageFixtures.js";
import { createMemberWithPhoto } from "@fyraften/dev/fixtures/profileFixtures.js";
import { getImageUrls } from "../images/imageReferences.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";

const NEW_WORK = { jobRole: "chef", workplace: "Glød" };

async function submitNewPhoto(backend, member) {
  const photoUrl = await uploadTestImage(backend, member, { purpose: "member_photo" });
  await backend.call("submitProfileChange", member, { photoUrl });
  return photoUrl;
}

test("role and workplace change at once, and nothing else does", async (t) => {
  const backend = createTestBackend(t);
  const member = await createMember(backend);
  const [cardBefore] = await backend.listDocuments("members");

  await backend.call("updateProfile", member, { ...NEW_WORK, fullName: "Someone Else" });

  assert.deepEqual(await backend.listDocuments("members"), [{ ...cardBefore, ...NEW_WORK }]);
});

test("a suspended member cannot edit the profile", async (t) => {
  const backend = createTestBackend(t);
  const member = await createMember(backend);
  await changeAccess(backend, member, { memberStatus: "suspended" });

  await assertRefusal(backend.call("updateProfile", member, NEW_WORK), "member_suspended");
});

test("a new name waits while the card stays as it is", async (t) => {
  const backend = createTestBackend(t);
  const member = await createMember(backend);
  const cardsBefore = await backend.listDocuments("members");

  await backend.call("submitProfileChange", member, { fullName: "Łukasz Żółć" });

  const [{ status, fullName }] = await backend.listDocuments("profileChanges");
  assert.deepEqual({ status, fullName }, { status: "pending", fullName: "Łukasz Żółć" });
  assert.deepEqual(await backend.listDocuments("members"), cardsBefore);
});

test("a change that equals the card is refused", async (t) => {
  const backend = createTestBackend(t);
  const member = await createMemberWithPhoto(backend);

  await assertRefusal(backend.call("submitProfileChange", member, member), "invalid_input");
});

test("another member's photo is refused", async (t) => {
  const backend = createTestBackend(t);
  const { photoUrl } = await createMemberWithPhoto(backend);

  const submission = backend.call("submitProfileChange", await createMember(backend), { photoUrl });

  await assertRefusal(submission, "invalid_input", { field: "photoUrl" });
});

test("a second change deletes the first one's photo", async (t) => {
  const backend = createTestBackend(t);
  const member = await createMember(backend);
  await submitNewPhoto(backend, member);

  const photoUrl = await submitNewPhoto(backend, member);

  assert.deepEqual(getImageUrls(await backend.listDocuments("images")), [photoUrl]);
});

test("a change that is sent twice keeps its photo", async (t) => {
  const backend = createTestBackend(t);
  const member = await createMember(backend);
  const photoUrl = await submitNewPhoto(backend, member);

  await backend.call("submitProfileChange", member, { photoUrl });

  assert.deepEqual(getImageUrls(await backend.listDocuments("images")), [photoUrl]);
});

test("withdrawing removes the change and its photo, and keeps the card's photo", async (t) => {
  const backend = createTestBackend(t);
  const member = await createMemberWithPhoto(backend);
  await submitNewPhoto(backend, member);

  await backend.call("withdrawProfileChange", member);

  assert.deepEqual(await backend.listDocuments("profileChanges"), []);
  assert.deepEqual(getImageUrls(await backend.listDocuments("images")), [member.photoUrl]);
});
