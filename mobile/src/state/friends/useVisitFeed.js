import { useMemo } from "react";
import { buildVisitFeed } from "../../utils/buildVisitFeed";
import { useCatalog } from "../catalog/useCatalog";
import { useUnknownVenueSync } from "../catalog/useUnknownVenueSync";
import { useFriendships } from "./useFriendships";

/** The visits of every friend or, with `memberNumber`, of that one. */
export function useVisitFeed(memberNumber) {
  const friendships = useFriendships();
  const catalog = useCatalog();
  const visits = useMemo(() => {
    if (!friendships.data || !catalog.data) return undefined;
    const friends = friendships.data.filter(
      (friend) => !memberNumber || friend.memberNumber === memberNumber
    );
    return buildVisitFeed(friends, catalog.data);
  }, [catalog.data, friendships.data, memberNumber]);
  useUnknownVenueSync(
    (friendships.data ?? []).flatMap((friend) => friend.visits.map(({ venueId }) => venueId))
  );

  const { error, dataUpdatedAt, refetch } =
    friendships.data && !catalog.data ? catalog : friendships;
  return { data: visits, error, dataUpdatedAt, refetch };
}
