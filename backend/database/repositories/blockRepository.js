import { FieldPath } from "firebase-admin/firestore";

/** A block holds the blocked member's `profile`, which is null while that member is suspended. */
export function createBlockRepository(store) {
  const listWhere = (field, userId) =>
    store.list(store.collection("blocks").where(field, "==", userId));

  return {
    /** Whether either has blocked the other. In a transaction, it locks both directions. */
    async isBlockedPair(firstUserId, secondUserId) {
      const blockIds = getPairBlockIds(firstUserId, secondUserId);
      return (await store.getAll(blockIds.map((id) => `blocks/${id}`))).some(Boolean);
    },

    /**
     * Returns those of `otherUserIds`, at most 15, who have blocked `userId` or are blocked by
     * `userId`. Unlike getAll, the query is not billed for each block that does not exist.
     */
    async filterBlocked(userId, otherUserIds) {
      if (otherUserIds.length === 0) return [];

      const blockIds = otherUserIds.flatMap((otherId) => getPairBlockIds(userId, otherId));
      const blocks = await store.list(
        store.collection("blocks").where(FieldPath.documentId(), "in", blockIds)
      );
      return blocks.map(({ blockerUserId, blockedUserId }) =>
        blockerUserId === userId ? blockedUserId : blockerUserId
      );
    },

    getBlock: ({ blockerUserId, blockedUserId }) =>
      store.get(getPath(blockerUserId, blockedUserId)),

    listByBlocker: (userId) => listWhere("blockerUserId", userId),

    listByBlocked: (userId) => listWhere("blockedUserId", userId),

    saveBlock: ({ blockerUserId, blockedUserId, profile, createdAt }) =>
      store.set(getPath(blockerUserId, blockedUserId), {
        blockerUserId,
        blockedUserId,
        profile,
        createdAt
      }),

    deleteBlock: ({ blockerUserId, blockedUserId }) =>
      store.delete(getPath(blockerUserId, blockedUserId))
  };
}

function getPath(blockerUserId, blockedUserId) {
  return `blocks/${getBlockId(blockerUserId, blockedUserId)}`;
}

function getPairBlockIds(firstUserId, secondUserId) {
  return [getBlockId(firstUserId, secondUserId), getBlockId(secondUserId, firstUserId)];
}

function getBlockId(blockerUserId, blockedUserId) {
  return `${blockerUserId}_${blockedUserId}`;
}
