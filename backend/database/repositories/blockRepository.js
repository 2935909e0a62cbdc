/** A block holds the blocked member's `profile`, which is null while that member is suspended. */
export function createBlockRepository(store) {
  const listWhere = (field, userId) =>
    store.list(store.collection("blocks").where(field, "==", userId));

  return {
    /** Returns those of `otherUserIds` who have blocked `userId` or are blocked by `userId`. */
    async filterBlocked(userId, otherUserIds) {
      const blocks = await store.getAll(
        otherUserIds.flatMap((otherId) => [getPath(userId, otherId), getPath(otherId, userId)])
      );
      return otherUserIds.filter((_, index) => blocks[2 * index] || blocks[2 * index + 1]);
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
  return `blocks/${blockerUserId}_${blockedUserId}`;
}
