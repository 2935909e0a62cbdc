import assert from "node:assert/strict";
import { test } from "node:test";
import { createMember, createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createApplicant } from "@fyraften/dev/fixtures/applicationFixtures.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";

async function createReview(testContext) {
  const backend = createTestBackend(testContext);
  const [reviewer, applicant] = await Promise.all([
    createReviewer(backend),
    createApplicant(backend)
  ]);
  const { applicationId } = applicant;
  return {
    backend,
    reviewer,
    applicant,
    approveApplication: (caller = reviewer) =>
      backend.call("approveApplication", caller, { applicationId }),
    rejectApplication: (note) =>
      backend.call("rejectApplication", reviewer, { applicationId, note })
  };
}

test("approval makes a card with the application's name, photo and the first number", async (t) => {
  const { backend, applicant, approveApplication } = await createReview(t);

  await approveApplication();

  const member = await backend.database.get(`members/${applicant.userId}`);
  assert.deepEqual(
    [member.fullName, member.photoUrl, member.memberNumber],
    [applicant.fullName, applicant.photoUrl, "M-000001"]
  );
});

test("approval gives the applicant a member's claims", async (t) => {
  const { backend, applicant, approveApplication } = await createReview(t);

  await approveApplication();

  const { claims } = await backend.captureClaims(applicant);
  assert.deepEqual(claims, { role: "member", memberStatus: "active", venueIds: [] });
});

test("approval mails the member number to the applicant", async (t) => {
  const { backend, applicant, approveApplication } = await createReview(t);

  await approveApplication();

  const [mail] = await backend.listDocuments("mailQueue");
  assert.equal(mail.to, applicant.email);
  assert.match(mail.message.paragraphs.join(" "), /M-000001/);
});

test("approval deletes the proof and keeps the photo", async (t) => {
  const { backend, applicant, approveApplication } = await createReview(t);

  await approveApplication();

  const images = await backend.listDocuments("images");
  assert.deepEqual(
    images.map(({ id }) => `/getImage/${id}`),
    [applicant.photoUrl]
  );
});

test("20 concurrent approvals give 20 different numbers", async (t) => {
  const backend = createTestBackend(t);
  const reviewer = await createReviewer(backend);
  const applicants = [];
  while (applicants.length < 20) applicants.push(await createApplicant(backend));

  const results = await Promise.all(
    applicants.map(({ applicationId }) =>
      backend.call("approveApplication", reviewer, { applicationId })
    )
  );

  assert.equal(new Set(results.map(({ memberNumber }) => memberNumber)).size, 20);
});

test("two reviewers who approve at once use one member number", async (t) => {
  const { backend, approveApplication } = await createReview(t);
  const otherReviewer = await createReviewer(backend);

  const results = await Promise.allSettled([
    approveApplication(),
    approveApplication(otherReviewer)
  ]);

  const outcomes = results.map(({ value, reason }) => value?.memberNumber ?? reason.details.reason);
  assert.deepEqual(outcomes.sort(), ["M-000001", "already_decided"]);
});

test("of an approval and a rejection at once, one is refused", async (t) => {
  const { approveApplication, rejectApplication } = await createReview(t);

  const results = await Promise.allSettled([approveApplication(), rejectApplication("Too old.")]);

  const refusals = results.filter(({ status }) => status === "rejected");
  assert.deepEqual(
    refusals.map(({ reason }) => reason.details.reason),
    ["already_decided"]
  );
});

test("approval after a deletion request is refused and uses no number", async (t) => {
  const { backend, applicant, approveApplication } = await createReview(t);
  await createUserRepository(backend.database).deleteUser(applicant.userId);

  await assertRefusal(approveApplication(), "applicant_deleted");

  assert.equal(await backend.database.get("counters/memberNumber"), null);
});

test("a deleted member's number is not reused", async (t) => {
  const { backend, approveApplication } = await createReview(t);
  await backend.database.delete(`members/${(await createMember(backend)).userId}`);

  assert.deepEqual(await approveApplication(), { memberNumber: "M-000002" });
});

test("a reviewer cannot approve their own application", async (t) => {
  const { backend, reviewer } = await createReview(t);
  const { applicationId } = await createApplicant(backend, { account: reviewer });

  await assertRefusal(
    backend.call("approveApplication", reviewer, { applicationId }),
    "self_review_forbidden"
  );
});

test("only a reviewer can approve", async (t) => {
  const { backend, approveApplication } = await createReview(t);

  await assertRefusal(approveApplication(await createMember(backend)), "permission_denied");
});

test("a rejection needs a note", async (t) => {
  const { rejectApplication } = await createReview(t);

  await assertRefusal(rejectApplication("  "), "invalid_input", { field: "note" });
});

test("a rejection mails the note to the applicant as typed", async (t) => {
  const { backend, applicant, rejectApplication } = await createReview(t);

  await rejectApplication("<b>Blurry</b>\nTry again");

  const [mail] = await backend.listDocuments("mailQueue");
  assert.deepEqual([mail.to, mail.message.quote], [applicant.email, "<b>Blurry</b>\nTry again"]);
});

test("a rejected application cannot be approved", async (t) => {
  const { approveApplication, rejectApplication } = await createReview(t);
  await rejectApplication("Too blurry.");

  await assertRefusal(approveApplication(), "already_decided");
});

test("a decision is written to the audit log", async (t) => {
  const { backend, reviewer, applicant, rejectApplication } = await createReview(t);

  await rejectApplication("Too blurry.");

  const [entry] = await backend.listDocuments("auditEntries");
  assert.deepEqual(
    [entry.action, entry.reviewerEmail, entry.targetName, entry.note],
    ["application_rejected", reviewer.email, applicant.fullName, "Too blurry."]
  );
});
