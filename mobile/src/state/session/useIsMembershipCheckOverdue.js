import { MAX_QUEUE_DURATION_MS } from "@fyraften/domain";
import { useEffect } from "react";
import { useAccount, useSession } from "./SessionProvider";

/** Whether the server last confirmed this account over 7 days from `now`. If so, it is asked again. */
export function useIsMembershipCheckOverdue(now) {
  const recheckAccount = useSession((session) => session.recheckAccount);
  // The absolute value keeps a clock that was set back from extending the 7 days.
  const isOverdue = Math.abs(now - new Date(useAccount().checkedAt)) > MAX_QUEUE_DURATION_MS;

  useEffect(() => {
    if (isOverdue) recheckAccount();
  }, [isOverdue, recheckAccount]);
  return isOverdue;
}
