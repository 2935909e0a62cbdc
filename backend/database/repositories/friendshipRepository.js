export function getFriendshipId(firstUserId, secondUserId) {
  return [firstUserId, secondUserId].sort().join("_");
}

/**
 * A friendship is `{ requesterId, addresseeId, status, sides, createdAt, declinedAt }`. `sides`
 * maps each of the two user ids to that member's profile and `visits`, or to null while suspended.
 */
export function createFriendshipRepository(store) {
  const queryByMember = (userId) =>
    store.collection("friendships").where("pairUserIds", "array-contains", userId);

  return {
    getFriendship: (friendshipId) => store.get(`friendships/${friendshipId}`),

    getFriendships: (friendshipIds) => store.getAll(friendshipIds.map((id) => `friendships/${id}`)),

    listByMember: (userId) => store.list(queryByMember(userId)),

    listIdsByMember: async (userId) =>
      (await store.list(queryByMember(userId).select())).map(({ id }) => id),

    countFriends: (userId) => store.count(queryByMember(userId).where("status", "==", "accepted")),

    saveFriendship({ requesterId, addresseeId, status, sides, createdAt, declinedAt = null }) {
      const pairUserIds = [requesterId, addresseeId];
      const isVisible = status !== "declined" && pairUserIds.every((userId) => sides[userId]);
      return store.set(`friendships/${getFriendshipId(requesterId, addresseeId)}`, {
        requesterId,
        addresseeId,
        status,
        sides,
        createdAt,
        declinedAt,
        pairUserIds,
        // The security rules admit only these readers.
        memberUserIds: isVisible ? pairUserIds : []
      });
    },

    deleteFriendship: (friendshipId) => store.delete(`friendships/${friendshipId}`)
  };
}
