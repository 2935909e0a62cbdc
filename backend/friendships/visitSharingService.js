import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { syncMemberCopies } from "../members/memberCopiesService.js";
import { syncFriendshipCopies } from "./friendshipCopiesService.js";

/** Returns only after every friendship reflects `shareVisits`. */
export async function setVisitSharing({
  database,
  caller: { userId },
  input: { shareVisits },
  now
}) {
  await createMemberRepository(database).updateMember(userId, {
    shareVisits,
    hasChosenVisitSharing: true
  });
  await syncMemberCopies({ database, userId, now });
}

export async function shareRedemptionVisit({ database, record: redemption }) {
  const userId = redemption.memberUserId;
  const member = userId && (await createMemberRepository(database).getMember(userId));
  if (member?.shareVisits) await syncFriendshipCopies({ database, userId });
}
