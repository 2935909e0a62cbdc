import { useQueries } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";
import { liveQueryOptions } from "./liveQueryOptions";

// Firestore's limit for the "in" operator.
const MAX_IDS_PER_QUERY = 30;

/** Reads those documents of `collection` whose id is in `ids`. `data` waits for all of them. */
export function useLiveDocuments(collection, ids, options) {
  const { database } = useServices();
  const sortedIds = [...ids].sort();
  const idBatches = Array.from({ length: Math.ceil(ids.length / MAX_IDS_PER_QUERY) }, (_, index) =>
    sortedIds.slice(index * MAX_IDS_PER_QUERY, (index + 1) * MAX_IDS_PER_QUERY)
  );

  return useQueries({
    queries: idBatches.map((batch) =>
      liveQueryOptions(database, { collection, where: [["id", "in", batch]] }, options)
    ),
    combine: combineBatches
  });
}

function combineBatches(results) {
  const failedResults = results.filter((result) => result.error);
  return {
    data: results.every(({ data }) => data) ? results.flatMap(({ data }) => data) : undefined,
    error: failedResults[0]?.error ?? null,
    dataUpdatedAt: results[0]?.dataUpdatedAt ?? 0,
    refetch: () => Promise.all(failedResults.map((result) => result.refetch()))
  };
}
