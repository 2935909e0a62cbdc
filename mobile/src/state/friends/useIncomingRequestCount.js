import { useLiveQuery } from "../queries/useLiveQuery";
import { useAccount } from "../session/SessionProvider";

// The badge shows "99+" from here on.
const MAX_COUNTED_REQUESTS = 100;

/** Runs at every start, so it reads the pending requests only. */
export function useIncomingRequestCount() {
  const { userId } = useAccount();
  const { data: requestCount = 0 } = useLiveQuery(
    {
      collection: "friendships",
      where: [
        ["addresseeId", "==", userId],
        ["status", "==", "pending"],
        ["memberUserIds", "array-contains", userId]
      ],
      limit: MAX_COUNTED_REQUESTS
    },
    { select: (requests) => requests.length }
  );
  return requestCount;
}
