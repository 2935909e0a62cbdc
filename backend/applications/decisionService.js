import { DAY_MS, DomainError, formatMemberNumber } from "@fyraften/domain";
import { syncClaims } from "../auth/accountService.js";
import { recordDecision } from "../club/recordDecision.js";
import { requireOtherUser } from "../club/requireOtherUser.js";
import { createApplicationRepository } from "../database/repositories/applicationRepository.js";
import { createCounterRepository } from "../database/repositories/counterRepository.js";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { deleteImages, discardImages } from "../images/imageReferences.js";
import { buildApprovalMessage, buildRejectionMessage } from "./applicationMessages.js";

const REJECTED_PROOF_RETENTION_MS = 30 * DAY_MS;

export async function approveApplication({ database, auth, fileStore, caller, input, now }) {
  const { application, memberNumber } = await database.runTransaction(async (transaction) => {
    const { application, user } = await getUndecidedApplication(transaction, { caller, input });
    const counters = createCounterRepository(transaction);
    const { nextValue, writeIncrement } = await counters.prepareIncrement("memberNumber");
    const memberNumber = formatMemberNumber(nextValue);

    await writeIncrement();
    await createMemberRepository(transaction).createMember({ ...application, memberNumber, now });
    await createUserRepository(transaction).updateAccess(user, { memberStatus: "active" });
    await discardImages(transaction, [application.proofUrl]);
    await writeDecision(transaction, {
      application,
      user,
      caller,
      now,
      fields: { status: "approved", proofUrl: null },
      message: buildApprovalMessage({ fullName: application.fullName, memberNumber })
    });
    return { application, memberNumber };
  });

  await Promise.all([
    syncClaims({ database, auth, userId: application.userId }),
    deleteImages({ database, fileStore, imageUrls: [application.proofUrl] })
  ]);
  return { memberNumber };
}

export function rejectApplication({ database, caller, input, now }) {
  return database.runTransaction(async (transaction) => {
    const { application, user } = await getUndecidedApplication(transaction, { caller, input });
    await writeDecision(transaction, {
      application,
      user,
      caller,
      now,
      fields: {
        status: "rejected",
        reviewerNote: input.note,
        proofExpiresAt: new Date(now.getTime() + REJECTED_PROOF_RETENTION_MS)
      },
      message: buildRejectionMessage({ fullName: application.fullName, note: input.note })
    });
  });
}

async function getUndecidedApplication(transaction, { caller, input: { applicationId } }) {
  const application = await createApplicationRepository(transaction).getApplication(applicationId);
  if (!application) {
    throw new DomainError("not_found", `application ${applicationId} does not exist`);
  }
  requireOtherUser(caller, application.userId);
  if (application.status !== "pending") {
    throw new DomainError("already_decided", `status is ${application.status}, expected pending`);
  }

  const user = await createUserRepository(transaction).getUser(application.userId);
  if (!user) throw new DomainError("applicant_deleted", "the applicant has no user document");
  return { application, user };
}

async function writeDecision(transaction, { application, user, caller, now, fields, message }) {
  await createApplicationRepository(transaction).updateApplication(application.id, {
    ...fields,
    decidedAt: now
  });
  await recordDecision(transaction, {
    user,
    message,
    action: `application_${fields.status}`,
    caller,
    targetName: application.fullName,
    note: fields.reviewerNote,
    now
  });
}
