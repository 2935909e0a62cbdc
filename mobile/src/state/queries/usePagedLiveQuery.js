import { hashKey, useQueries } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useServices } from "../ServicesContext";
import { liveQueryOptions } from "./liveQueryOptions";

const DEFAULT_PAGE_SIZE = 25;

/**
 * Reads an ordered collection one live page at a time. An `orderBy` field that ends in "At" is an
 * instant. With `isStored` the first page is kept on the phone, under `firstPageKey` if given,
 * which a descriptor that holds the current time needs.
 */
export function usePagedLiveQuery(
  descriptor,
  { pageSize = DEFAULT_PAGE_SIZE, isStored, firstPageKey } = {}
) {
  const { database } = useServices();
  const orderBy = [...descriptor.orderBy, ["id", descriptor.orderBy.at(-1)[1]]];
  const descriptorKey = hashKey([descriptor]);
  const [paging, setPaging] = useState({ descriptorKey, completePages: [] });
  const completePages = paging.descriptorKey === descriptorKey ? paging.completePages : [];

  // A complete page ends at a cursor instead of a limit, so a new row never pushes another row
  // into a gap between two pages.
  const cursors = completePages.map((rows) => getCursor(rows.at(-1), orderBy));
  const ranges = [
    ...cursors.map((endAt, index) => ({ startAfter: cursors[index - 1], endAt })),
    { startAfter: cursors.at(-1), limit: pageSize }
  ];
  const { pages, ...status } = useQueries({
    queries: ranges.map((range, index) =>
      liveQueryOptions(
        database,
        { ...descriptor, orderBy, ...range },
        {
          isStored: isStored && ranges.length === 1,
          placeholderData: completePages[index],
          ...(firstPageKey && ranges.length === 1 && { queryKey: firstPageKey })
        }
      )
    ),
    combine: combinePages
  });

  const lastPage = pages.at(-1);
  const hasNextPage = lastPage?.length === pageSize;
  return {
    ...status,
    data: useMemo(() => pages[0] && pages.flatMap((rows) => rows ?? []), [pages]),
    hasNextPage,
    isFetchingNextPage: pages.length > 1 && !lastPage && !status.error,
    fetchNextPage() {
      if (hasNextPage) setPaging({ descriptorKey, completePages: [...completePages, lastPage] });
    }
  };
}

function combinePages(results) {
  const failedResults = results.filter((result) => result.error);
  return {
    pages: results.map((result) => result.data),
    error: failedResults[0]?.error ?? null,
    dataUpdatedAt: results[0].dataUpdatedAt,
    refetch: () => Promise.all(failedResults.map((result) => result.refetch()))
  };
}

function getCursor(row, orderBy) {
  return orderBy.map(([field]) => (field.endsWith("At") ? new Date(row[field]) : row[field]));
}
