import { DAY_MS, DomainError } from "@fyraften/domain";
import { createAccountEmailRepository } from "../database/repositories/accountEmailRepository.js";
import { createAuditRepository } from "../database/repositories/auditRepository.js";
import { createDeletionRequestRepository } from "../database/repositories/deletionRequestRepository.js";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";

const DELETION_DEADLINE_MS = 30 * DAY_MS;

export function requestDeletion({ database, caller, now }) {
  return database.runTransaction((transaction) => closeAccount(transaction, caller.userId, now));
}

/** For a person who has written to the club because they cannot use the app. */
export function requestDeletionByEmail({ database, caller, input, now }) {
  return database.runTransaction(async (transaction) => {
    const userId = await createAccountEmailRepository(transaction).findUserId(input.email);
    if (!userId)
      throw new DomainError("account_not_found", "email has no account", { field: "email" });
    if (userId === caller.userId)
      throw new DomainError("self_review_forbidden", "email is the caller's", { field: "email" });

    await closeAccount(transaction, userId, now);
    await createAuditRepository(transaction).addEntry({
      action: "account_deleted",
      caller,
      targetName: null,
      now
    });
  });
}

// Rules and callables require the user document, so deleting it ends all access at once.
// Creating the request starts the deletion job.
async function closeAccount(transaction, userId, now) {
  const users = createUserRepository(transaction);
  const members = createMemberRepository(transaction);
  const user = await users.getUser(userId);
  if (!user) return;
  if (user.role === "reviewer" && (await users.listReviewers()).length === 1) {
    throw new DomainError("last_reviewer", "reviewer count is 1");
  }

  if (user.memberStatus) await members.updateMember(userId, { status: "deleted" });
  await users.deleteUser(userId);
  await createAccountEmailRepository(transaction).releaseEmail(user.email);
  await createDeletionRequestRepository(transaction).createRequest({
    userId,
    requestedAt: now,
    deadlineAt: new Date(now.getTime() + DELETION_DEADLINE_MS)
  });
}
