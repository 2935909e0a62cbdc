import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createAccount,
  createMember,
  createReviewer
} from "@fyraften/dev/fixtures/accountFixtures.js";
import {
  buildApplicationInput,
  createApplicant
} from "@fyraften/dev/fixtures/applicationFixtures.js";
import { DAY_MS } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { eraseApplicationData, exportApplicationData } from "./applicationPersonalData.js";
import { deleteRejectedProofs } from "./proofRetentionService.js";

async function createRejectedApplicant(backend) {
  const applicant = await createApplicant(backend);
  await backend.call("rejectApplication", await createReviewer(backend), {
    applicationId: applicant.applicationId,
    note: "Too blurry."
  });
  return applicant;
}

function resubmitApplication(backend, applicant) {
  const { fullName, jobRole, workplace, photoUrl, proofUrl } = applicant;
  return backend.call("submitApplication", applicant, {
    fullName,
    jobRole,
    workplace,
    photoUrl,
    proofUrl
  });
}

async function listImageUrls(backend) {
  return (await backend.listDocuments("images")).map(({ id }) => `/getImage/${id}`).sort();
}

function getFutureInstant(backend, dayCount) {
  return new Date(backend.clock.getNow().getTime() + dayCount * DAY_MS);
}

test("a complete application is stored as pending", async (t) => {
  const backend = createTestBackend(t);

  const { applicationId, userId } = await createApplicant(backend);

  const application = await backend.database.get(`applications/${applicationId}`);
  assert.deepEqual([application.userId, application.status], [userId, "pending"]);
});

test("names with hyphens, apostrophes and any script are stored as typed", async (t) => {
  const backend = createTestBackend(t);
  const expectedNames = ["Anne-Marie O'Neill", "Łukasz Żółć", "李明"];

  for (const fullName of expectedNames) await createApplicant(backend, { fullName });

  const names = (await backend.listDocuments("applications")).map(({ fullName }) => fullName);
  assert.deepEqual(names.sort(), expectedNames);
});

test("each invalid field is refused by name", async (t) => {
  const backend = createTestBackend(t);
  const account = await createAccount(backend);
  const input = await buildApplicationInput(backend, account);
  const invalidValues = [
    ["fullName", " A "],
    ["fullName", "a".repeat(81)],
    ["jobRole", "pilot"],
    ["workplace", "a".repeat(101)],
    ["photoUrl", "https://example.com/photo.jpg"],
    ["proofUrl", input.photoUrl]
  ];

  for (const [field, value] of invalidValues) {
    const submission = backend.call("submitApplication", account, { ...input, [field]: value });
    await assertRefusal(submission, "invalid_input", { field });
  }
});

test("another person's proof cannot be submitted", async (t) => {
  const backend = createTestBackend(t);
  const { proofUrl } = await createApplicant(backend);

  await assertRefusal(createApplicant(backend, { proofUrl }), "invalid_input", {
    field: "proofUrl"
  });
});

test("a second application is refused while one is pending", async (t) => {
  const backend = createTestBackend(t);
  const applicant = await createApplicant(backend);

  await assertRefusal(resubmitApplication(backend, applicant), "application_pending");
});

test("two submissions at once store one application", async (t) => {
  const backend = createTestBackend(t);
  const account = await createAccount(backend);
  const input = await buildApplicationInput(backend, account);

  const results = await Promise.allSettled([
    backend.call("submitApplication", account, input),
    backend.call("submitApplication", account, input)
  ]);

  assert.equal((await backend.listDocuments("applications")).length, 1);
  assert.equal(results.find(({ reason }) => reason).reason.details.reason, "application_pending");
});

test("a member cannot apply", async (t) => {
  const backend = createTestBackend(t);
  const account = await createMember(backend);

  await assertRefusal(createApplicant(backend, { account }), "already_member");
});

test("a resubmitted proof is not deleted with the rejected attempt", async (t) => {
  const backend = createTestBackend(t);
  const applicant = await createRejectedApplicant(backend);
  await resubmitApplication(backend, applicant);

  await deleteRejectedProofs({ ...backend, now: getFutureInstant(backend, 31) });

  assert.deepEqual(await listImageUrls(backend), [applicant.photoUrl, applicant.proofUrl].sort());
});

test("resubmitting with new images deletes the replaced ones", async (t) => {
  const backend = createTestBackend(t);
  const account = await createRejectedApplicant(backend);

  const { photoUrl, proofUrl } = await createApplicant(backend, { account });

  assert.deepEqual(await listImageUrls(backend), [photoUrl, proofUrl].sort());
});

test("a rejected proof is kept for 30 days", async (t) => {
  const backend = createTestBackend(t);
  const { proofUrl } = await createRejectedApplicant(backend);

  await deleteRejectedProofs({ ...backend, now: getFutureInstant(backend, 29) });

  assert.ok((await listImageUrls(backend)).includes(proofUrl));
});

test("the sweep deletes a rejected proof after 30 days", async (t) => {
  const backend = createTestBackend(t);
  const { photoUrl } = await createRejectedApplicant(backend);

  await deleteRejectedProofs({ ...backend, now: getFutureInstant(backend, 31) });

  assert.deepEqual(await listImageUrls(backend), [photoUrl]);
});

test("a proof that the sweep has deleted cannot be resubmitted", async (t) => {
  const backend = createTestBackend(t);
  const applicant = await createRejectedApplicant(backend);
  await deleteRejectedProofs({ ...backend, now: getFutureInstant(backend, 31) });

  await assertRefusal(resubmitApplication(backend, applicant), "invalid_input", {
    field: "proofUrl"
  });
});

test("the data export lists every attempt, newest first", async (t) => {
  const backend = createTestBackend(t);
  const applicant = await createRejectedApplicant(backend);
  await resubmitApplication(backend, applicant);

  const { applications } = await exportApplicationData({ ...backend, userId: applicant.userId });

  assert.deepEqual(
    applications.map(({ status }) => status),
    ["pending", "rejected"]
  );
});

test("erasing an applicant removes every attempt and its images", async (t) => {
  const backend = createTestBackend(t);
  const applicant = await createRejectedApplicant(backend);
  await resubmitApplication(backend, applicant);

  await eraseApplicationData({ ...backend, userId: applicant.userId });

  assert.deepEqual(await backend.listDocuments("applications"), []);
  assert.deepEqual(await listImageUrls(backend), []);
});
