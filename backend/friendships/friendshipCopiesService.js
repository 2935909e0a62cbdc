import { isDeepStrictEqual } from "node:util";
import { createFriendshipRepository } from "../database/repositories/friendshipRepository.js";
import { createVisitRepository } from "../database/repositories/visitRepository.js";
import { findActiveMember, getPublicProfile } from "../members/memberProfiles.js";

const BATCH_SIZE = 100;

/**
 * Brings the member's side of each friendship in line with profile, status, `shareVisits` and
 * redemptions. Each transaction rereads the member, so a late call cannot restore a withdrawn visit.
 */
export async function syncFriendshipCopies({ database, userId }) {
  const friendshipIds = await createFriendshipRepository(database).listIdsByMember(userId);

  for (let start = 0; start < friendshipIds.length; start += BATCH_SIZE) {
    await database.runTransaction(async (transaction) => {
      const friendships = createFriendshipRepository(transaction);
      const member = await findActiveMember(transaction, userId);
      const visits = await listSharedVisits(database, member);
      const batch = await friendships.getFriendships(
        friendshipIds.slice(start, start + BATCH_SIZE)
      );

      for (const friendship of batch.filter(Boolean)) {
        const side = member && buildSide(member, friendship.status === "accepted" ? visits : []);
        if (isDeepStrictEqual(side, friendship.sides[userId])) continue;
        const sides = { ...friendship.sides, [userId]: side };
        await friendships.saveFriendship({ ...friendship, sides });
      }
    });
  }
}

export function buildSide(member, visits = []) {
  return { ...getPublicProfile(member), visits };
}

/**
 * Read `member` in the enclosing transaction. Each redemption writes that document, so its lock
 * keeps the result current without a lock on the redemptions.
 */
export async function listSharedVisits(database, member) {
  return member?.shareVisits ? createVisitRepository(database).listRecentVisits(member.id) : [];
}
