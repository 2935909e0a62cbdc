import { getQueryToken, matchesSearchQuery } from "@fyraften/domain";
import { useEffect, useMemo } from "react";
import { usePagedLiveQuery } from "../queries/usePagedLiveQuery";

// Fewer rows than this do not fill a screen, so scrolling would never load the next page.
const MIN_SCROLLABLE_ROW_COUNT = 12;

/** Every venue by name, a page at a time. Firestore matches one word, and the phone the rest. */
export function useVenueDirectory(searchText) {
  const token = getQueryToken(searchText);
  const query = usePagedLiveQuery({
    collection: "venues",
    where: token ? [["searchTokens", "array-contains", token]] : [],
    orderBy: [["normalizedName", "asc"]]
  });
  const venues = useMemo(
    () =>
      query.data?.filter(({ name, address, neighbourhood }) =>
        matchesSearchQuery(`${name} ${address} ${neighbourhood}`, searchText)
      ),
    [query.data, searchText]
  );

  const isNextPageNeeded = query.hasNextPage && venues.length < MIN_SCROLLABLE_ROW_COUNT;
  useEffect(() => {
    if (isNextPageNeeded) query.fetchNextPage();
  });

  const isSearching = venues?.length === 0 && (query.hasNextPage || query.isFetchingNextPage);
  return { ...query, data: isSearching ? undefined : venues };
}
