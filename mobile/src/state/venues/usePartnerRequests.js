import { useLiveQuery } from "../queries/useLiveQuery";
import { usePagedLiveQuery } from "../queries/usePagedLiveQuery";
import { useAccount } from "../session/SessionProvider";

/** The signed-in person's latest partner request, or null data if she has sent none. */
export function useOwnPartnerRequest() {
  const { userId } = useAccount();
  return useLiveQuery(
    {
      collection: "partnerRequests",
      where: [["userId", "==", userId]],
      orderBy: [["submittedAt", "desc"]],
      limit: 1
    },
    { isStored: true, select: getFirstRequest }
  );
}

export function usePendingPartnerRequests() {
  return usePagedLiveQuery({
    collection: "partnerRequests",
    where: [["status", "==", "pending"]],
    orderBy: [["submittedAt", "asc"]]
  });
}

export function usePartnerRequest(requestId) {
  return useLiveQuery({ document: `partnerRequests/${requestId}` });
}

function getFirstRequest(requests) {
  return requests[0] ?? null;
}
