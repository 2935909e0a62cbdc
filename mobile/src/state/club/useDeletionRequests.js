import { useLiveQuery } from "../queries/useLiveQuery";
import { usePagedLiveQuery } from "../queries/usePagedLiveQuery";

const MAX_UNFINISHED_COUNT = 50;

export function useDeletionRequests() {
  return usePagedLiveQuery({ collection: "deletionRequests", orderBy: [["requestedAt", "desc"]] });
}

export function useUnfinishedDeletions() {
  return useLiveQuery({
    collection: "deletionRequests",
    where: [["completedAt", "==", null]],
    limit: MAX_UNFINISHED_COUNT
  });
}
