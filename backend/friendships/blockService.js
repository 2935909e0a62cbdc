import { FRIENDSHIP_LIMITS } from "@fyraften/domain";
import { consumeDailyLimit } from "../auth/rateLimitService.js";
import { createBlockRepository } from "../database/repositories/blockRepository.js";
import {
  createFriendshipRepository,
  getFriendshipId
} from "../database/repositories/friendshipRepository.js";
import { findActiveMember, getActiveCaller, getPublicProfile } from "../members/memberProfiles.js";
import { createMemberNotFoundError, getTargetMember } from "./targetMember.js";

export async function blockMember({ database, caller, input, now }) {
  const blockerUserId = caller.userId;
  await consumeDailyLimit({
    database,
    action: "block",
    userId: blockerUserId,
    limit: FRIENDSHIP_LIMITS.maxDailyBlockCount,
    reason: "block_limit_reached",
    now
  });
  const { id: blockedUserId } = await getTargetMember({ database, caller, ...input });

  await database.runTransaction(async (transaction) => {
    const friendships = createFriendshipRepository(transaction);
    const [blockedMember, friendship] = await Promise.all([
      findActiveMember(transaction, blockedUserId),
      friendships.getFriendship(getFriendshipId(blockerUserId, blockedUserId)),
      getActiveCaller(transaction, caller)
    ]);
    if (!blockedMember) throw createMemberNotFoundError();

    // A declined request is kept, or blocking and unblocking would end its cooldown.
    if (friendship && friendship.status !== "declined") {
      await friendships.deleteFriendship(friendship.id);
    }
    await createBlockRepository(transaction).saveBlock({
      blockerUserId,
      blockedUserId,
      profile: getPublicProfile(blockedMember),
      createdAt: now
    });
  });
}

export async function unblockMember({ database, caller, input }) {
  const { id: blockedUserId } = await getTargetMember({ database, caller, ...input });
  await createBlockRepository(database).deleteBlock({
    blockerUserId: caller.userId,
    blockedUserId
  });
}
