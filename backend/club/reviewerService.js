import { DomainError } from "@fyraften/domain";
import { findOrCreateAccount, getExistingUser, syncClaims } from "../auth/accountService.js";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { recordDecision } from "./recordDecision.js";
import { REVIEWER_ADDED_MESSAGE, REVIEWER_REMOVED_MESSAGE } from "./reviewerMessages.js";

export async function listReviewers({ database }) {
  const users = await createUserRepository(database).listReviewers();
  const members = await createMemberRepository(database).getMembers(users.map(({ id }) => id));
  const reviewers = users.map(({ id, email }, index) => ({
    userId: id,
    email,
    fullName: members[index]?.fullName ?? null,
    photoUrl: members[index]?.photoUrl ?? null
  }));
  return { reviewers: reviewers.sort((a, b) => a.email.localeCompare(b.email)) };
}

export async function addReviewer({ database, auth, caller, input, now }) {
  const userId = await findOrCreateAccount({ database, email: input.email, now });

  await database.runTransaction(async (transaction) => {
    const user = await getExistingUser(transaction, userId);
    if (user.role === "reviewer") {
      throw new DomainError("already_reviewer", "role is already reviewer", { field: "email" });
    }
    await writeReviewerChange(transaction, { user, isReviewer: true, caller, now });
  });
  await syncClaims({ database, auth, userId });
}

export async function removeReviewer({ database, auth, caller, input, now }) {
  const userId = input.reviewerUserId;
  const reviewerIds = (await createUserRepository(database).listReviewers()).map(({ id }) => id);

  await database.runTransaction(async (transaction) => {
    const users = await createUserRepository(transaction).getUsers(reviewerIds);
    const reviewers = users.filter((user) => user?.role === "reviewer");
    const user = reviewers.find(({ id }) => id === userId);
    if (!user) throw new DomainError("not_found", `user ${userId} is not a reviewer`);
    if (reviewers.length === 1) throw new DomainError("last_reviewer", "reviewer count is 1");
    await writeReviewerChange(transaction, { user, isReviewer: false, caller, now });
  });
  await syncClaims({ database, auth, userId });
}

/** Run by an operator, with no caller. Repeating it for the same `email` changes nothing. */
export async function createFirstReviewer({ database, auth, email, now }) {
  const reviewers = await createUserRepository(database).listReviewers();
  if (reviewers.some((reviewer) => reviewer.email !== email)) {
    throw new DomainError(
      "already_reviewer",
      `reviewer count is ${reviewers.length}, expected 0; add further reviewers on the Club tab`
    );
  }

  const userId = await findOrCreateAccount({ database, email, now });
  await database.runTransaction(async (transaction) => {
    const user = await getExistingUser(transaction, userId);
    await createUserRepository(transaction).updateAccess(user, { isReviewer: true });
  });
  await syncClaims({ database, auth, userId });
}

async function writeReviewerChange(transaction, { user, isReviewer, caller, now }) {
  await createUserRepository(transaction).updateAccess(user, { isReviewer });
  await recordDecision(transaction, {
    user,
    message: isReviewer ? REVIEWER_ADDED_MESSAGE : REVIEWER_REMOVED_MESSAGE,
    action: isReviewer ? "reviewer_added" : "reviewer_removed",
    caller,
    targetName: user.email,
    now
  });
}
