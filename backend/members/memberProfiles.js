import { DomainError } from "@fyraften/domain";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";

/** Returns the fields of `member` that other members may see. */
export function getPublicProfile({ memberNumber, fullName, jobRole, photoUrl }) {
  return { memberNumber, fullName, jobRole, photoUrl };
}

/** Returns null for a member who is suspended or whose deletion has started. */
export async function findActiveMember(store, userId) {
  const [user, member] = await Promise.all([
    createUserRepository(store).getUser(userId),
    createMemberRepository(store).getMember(userId)
  ]);
  return user?.memberStatus === "active" && member?.status === "active" ? member : null;
}

/** Rereads the caller in `transaction`, so that no write can follow a suspension or deletion. */
export async function getActiveCaller(transaction, caller) {
  const member = await findActiveMember(transaction, caller.userId);
  if (member) return member;
  throw new DomainError("permission_denied", "the caller is no longer an active member");
}
