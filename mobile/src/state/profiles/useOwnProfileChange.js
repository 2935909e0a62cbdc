import { useLiveQuery } from "../queries/useLiveQuery";
import { useAccount } from "../session/SessionProvider";

/** The signed-in member's waiting or rejected name or photo. Its data is null when there is none. */
export function useOwnProfileChange() {
  return useLiveQuery({ document: `profileChanges/${useAccount().userId}` });
}
