import { useLiveQuery } from "../queries/useLiveQuery";
import { usePagedLiveQuery } from "../queries/usePagedLiveQuery";

const MAX_REPORTS_PER_MEMBER = 20;

export function useOpenReports() {
  return usePagedLiveQuery({
    collection: "memberReports",
    where: [["status", "==", "open"]],
    orderBy: [["createdAt", "asc"]]
  });
}

export function useReportsAbout(memberUserId) {
  return useLiveQuery({
    collection: "memberReports",
    where: [["reportedUserId", "==", memberUserId]],
    orderBy: [["createdAt", "desc"]],
    limit: MAX_REPORTS_PER_MEMBER
  });
}
