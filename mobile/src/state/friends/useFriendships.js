import { useCallback } from "react";
import { useLiveQuery } from "../queries/useLiveQuery";
import { useAccount } from "../session/SessionProvider";

/**
 * The one listener behind requests, friends and the feed. Each row is the other member's profile
 * and `visits`, with `userId`, the friendship's `id` and a `relation`: friend, incoming or outgoing.
 * It has no stored copy, so that a withdrawn visit cannot stay on the phone.
 */
export function useFriendships() {
  const { userId } = useAccount();
  const select = useCallback(
    (friendships) =>
      friendships
        .map((friendship) => convertFriendship(friendship, userId))
        .sort((a, b) => a.fullName.localeCompare(b.fullName)),
    [userId]
  );
  return useLiveQuery(
    { collection: "friendships", where: [["memberUserIds", "array-contains", userId]] },
    { select }
  );
}

function convertFriendship({ id, status, requesterId, addresseeId, sides }, ownUserId) {
  const isOutgoing = requesterId === ownUserId;
  const userId = isOutgoing ? addresseeId : requesterId;
  const pendingRelation = isOutgoing ? "outgoing" : "incoming";
  return {
    ...sides[userId],
    id,
    userId,
    relation: status === "accepted" ? "friend" : pendingRelation
  };
}
