import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { updateOwnMember } from "../members/memberCopiesService.js";
import { syncFriendshipCopies } from "./friendshipCopiesService.js";

/** Returns only after every friendship reflects `shareVisits`. */
export function setVisitSharing({ database, caller, input: { shareVisits }, now }) {
  const fields = { shareVisits, hasChosenVisitSharing: true };
  return updateOwnMember({ database, caller, fields, now });
}

export async function shareRedemptionVisit({ database, record: redemption }) {
  const userId = redemption.memberUserId;
  const member = userId && (await createMemberRepository(database).getMember(userId));
  if (member?.shareVisits) await syncFriendshipCopies({ database, userId });
}
