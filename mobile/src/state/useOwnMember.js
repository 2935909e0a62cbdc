import { useLiveQuery } from "./queries/useLiveQuery";
import { useAccount } from "./session/SessionProvider";

/** The signed-in person's card. Its data is null for someone who is not a member. */
export function useOwnMember() {
  return useLiveQuery(
    { document: `members/${useAccount().userId}` },
    { isStored: true, isEssential: true }
  );
}
