import { usePagedLiveQuery } from "../queries/usePagedLiveQuery";

export function useAuditLog({ pageSize } = {}) {
  return usePagedLiveQuery(
    { collection: "auditEntries", orderBy: [["createdAt", "desc"]] },
    { pageSize }
  );
}
