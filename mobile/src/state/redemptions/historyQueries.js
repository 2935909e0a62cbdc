import { SECOND_MS } from "@fyraften/domain";
import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";

export const HISTORY_PAGE_SIZE = 20;
const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/**
 * The newest page as `{ redemptionCount, rows }`, kept on the phone. It is read only while its count
 * differs from the card's, so an ordinary open reads no redemption.
 */
export function recentRedemptionsOptions(database, member) {
  return queryOptions({
    queryKey: ["recentRedemptions"],
    queryFn: async () => ({
      redemptionCount: member.redemptionCount,
      rows: member.redemptionCount > 0 ? await readPage(database, member.userId) : []
    }),
    enabled: ({ state }) =>
      member?.status === "active" && state.data?.redemptionCount !== member.redemptionCount,
    refetchInterval: RETRY_INTERVAL_MS,
    gcTime: Infinity,
    meta: { isStored: true, isEssential: true }
  });
}

/** The pages after `lastRow`, which only fetchNextPage reads. */
export function olderRedemptionsOptions(database, userId, lastRow) {
  return infiniteQueryOptions({
    queryKey: ["olderRedemptions", lastRow?.clientId],
    queryFn: ({ pageParam }) => readPage(database, userId, pageParam),
    initialPageParam: lastRow,
    getNextPageParam: (rows) => (rows.length === HISTORY_PAGE_SIZE ? rows.at(-1) : null),
    enabled: false,
    gcTime: 0
  });
}

function readPage(database, userId, previousRow) {
  return database.read({
    collection: "redemptions",
    where: [["memberUserId", "==", userId]],
    orderBy: [
      ["redeemedAt", "desc"],
      ["id", "desc"]
    ],
    startAfter: previousRow && [new Date(previousRow.redeemedAt), previousRow.clientId],
    limit: HISTORY_PAGE_SIZE
  });
}
