import { DomainError } from "@fyraften/domain";
import { createMemberRepository } from "../database/repositories/memberRepository.js";

/** Returns the other member whom `memberNumber` names, of any status. */
export async function getTargetMember({ database, caller, memberNumber }) {
  const member = await createMemberRepository(database).findByMemberNumber(memberNumber);
  if (!member) throw createMemberNotFoundError();
  if (member.id === caller.userId) {
    throw new DomainError("self_target_forbidden", "memberNumber is the caller's own");
  }
  return member;
}

/** One refusal for an unknown, suspended or blocking member, so that it reveals none of these. */
export function createMemberNotFoundError() {
  return new DomainError(
    "member_not_found",
    "memberNumber matches no member visible to the caller"
  );
}
