import { createBlockRepository } from "../database/repositories/blockRepository.js";
import { createFriendshipRepository } from "../database/repositories/friendshipRepository.js";

/** Names the other members, and leaves out their visits. */
export async function exportFriendshipData({ database, userId }) {
  const friendships = await createFriendshipRepository(database).listByMember(userId);
  const blocks = await createBlockRepository(database).listByBlocker(userId);

  return {
    friendships: friendships.map(({ requesterId, addresseeId, status, sides, createdAt }) => ({
      fullName: sides[requesterId === userId ? addresseeId : requesterId]?.fullName ?? null,
      direction: requesterId === userId ? "sent" : "received",
      status,
      requestedAt: createdAt.toISOString()
    })),
    blockedMembers: blocks.map(({ profile, createdAt }) => ({
      fullName: profile?.fullName ?? null,
      blockedAt: createdAt.toISOString()
    }))
  };
}

export function eraseFriendshipData({ database, userId }) {
  return database.runBulkWrite(async (writer) => {
    const friendships = createFriendshipRepository(writer);
    const blocks = createBlockRepository(writer);
    (await friendships.listIdsByMember(userId)).forEach(friendships.deleteFriendship);
    (await blocks.listByBlocker(userId)).forEach(blocks.deleteBlock);
    (await blocks.listByBlocked(userId)).forEach(blocks.deleteBlock);
  });
}
