import { useInfiniteQuery } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";
import { useAccount } from "../session/SessionProvider";
import { useOwnMember } from "../useOwnMember";
import { HISTORY_PAGE_SIZE, olderRedemptionsOptions } from "./historyQueries";
import { useRecentRedemptions } from "./useRecentRedemptions";
import { useQueueEntries } from "./useRedemptionQueue";

/** A paged query of the server's rows merged with this phone's queue entries, newest first. */
export function useRedemptionHistory() {
  const { database } = useServices();
  const member = useOwnMember();
  const recent = useRecentRedemptions();
  const entries = useQueueEntries();
  const recentRows = recent.data?.rows ?? [];
  const older = useInfiniteQuery(
    olderRedemptionsOptions(database, useAccount().userId, recentRows.at(-1))
  );

  const rows = [...recentRows, ...(older.data?.pages.flat() ?? [])];
  const hasNextPage = older.data
    ? older.hasNextPage
    : recent.data?.redemptionCount > HISTORY_PAGE_SIZE;
  // An equal count on the live card shows that the stored page is as current as the card.
  const isCurrent = recent.data?.redemptionCount === member.data?.redemptionCount;

  return {
    data: recent.data || entries.length > 0 ? mergeEntries(rows, entries) : undefined,
    error: recent.error ?? member.error,
    dataUpdatedAt: isCurrent ? member.dataUpdatedAt : recent.dataUpdatedAt,
    refetch: () => (member.data ? recent.refetch() : member.refetch()),
    nextPageError: older.isFetching ? null : older.error,
    isFetchingNextPage: older.isFetching,
    fetchNextPage() {
      if (hasNextPage && !older.isFetching) older.fetchNextPage();
    }
  };
}

function mergeEntries(rows, entries) {
  const recordedIds = new Set(rows.map((row) => row.clientId));
  return [
    ...rows.map((row) => ({ ...row, status: "recorded" })),
    ...entries.filter((entry) => !recordedIds.has(entry.clientId))
  ].sort((a, b) => (a.redeemedAt < b.redeemedAt ? 1 : -1));
}
