import { useLiveQuery } from "../queries/useLiveQuery";
import { useAccount } from "../session/SessionProvider";
import { describeAttempts } from "./applicationQueries";

/** The signed-in person's latest attempt. Its data is null for someone who has not applied. */
export function useOwnApplication() {
  return useLiveQuery(describeAttempts(useAccount().userId, 1), {
    isStored: true,
    select: ([latestAttempt]) => latestAttempt ?? null
  });
}
