import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { syncFriendshipCopies } from "./friendshipCopiesService.js";

/** Returns only after every friendship reflects `shareVisits`. */
export async function setVisitSharing({ database, caller: { userId }, input: { shareVisits } }) {
  await createMemberRepository(database).updateMember(userId, {
    shareVisits,
    hasChosenVisitSharing: true
  });
  await syncFriendshipCopies({ database, userId });
}

export async function shareRedemptionVisit({ database, record: redemption }) {
  if (!redemption.memberUserId) return;
  await syncFriendshipCopies({ database, userId: redemption.memberUserId });
}
