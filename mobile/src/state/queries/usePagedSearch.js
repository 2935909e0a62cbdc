import { getQueryToken, matchesSearchQuery } from "@fyraften/domain";
import { useEffect } from "react";
import { usePagedLiveQuery } from "./usePagedLiveQuery";

/**
 * Pages through the documents of `descriptor` whose `getText(row)` matches `searchText`. Firestore
 * matches one token against `searchTokens`, and the whole text is matched here.
 */
export function usePagedSearch(descriptor, { searchText, getText, getToken = getQueryToken }) {
  const token = getToken(searchText);
  const tokenFilters = token ? [["searchTokens", "array-contains", token]] : [];
  const query = usePagedLiveQuery({
    ...descriptor,
    where: [...(descriptor.where ?? []), ...tokenFilters]
  });
  const rows = token
    ? query.data?.filter((row) => matchesSearchQuery(getText(row), searchText))
    : query.data;

  // An empty list has no end to scroll to, so the next page is requested here.
  const isAwaitingMatch = rows?.length === 0 && (query.hasNextPage || query.isFetchingNextPage);
  useEffect(() => {
    if (isAwaitingMatch) query.fetchNextPage();
  });

  return isAwaitingMatch
    ? { ...query, data: undefined, isFetchingNextPage: false }
    : { ...query, data: rows };
}
