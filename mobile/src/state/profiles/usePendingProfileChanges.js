import { usePagedLiveQuery } from "../queries/usePagedLiveQuery";

const PAGE_SIZE = 10;

/** The names and photos that wait for a reviewer, oldest first. */
export function usePendingProfileChanges() {
  return usePagedLiveQuery(
    {
      collection: "profileChanges",
      where: [["status", "==", "pending"]],
      orderBy: [["submittedAt", "asc"]]
    },
    { pageSize: PAGE_SIZE }
  );
}
