import { DomainError } from "@fyraften/domain";

/** Refuses a reviewer's decision whose subject, `userId`, is that reviewer. */
export function requireOtherUser(caller, userId) {
  if (userId !== caller.userId) return;
  throw new DomainError("self_review_forbidden", `userId ${userId} is the caller's own`);
}
