import { isMemberSearchQuery, MINUTE_MS } from "@fyraften/domain";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";

export const MEMBER_SEARCH_KEY = "memberSearch";

/** Each call counts against a daily limit, so a recent answer is reused. */
export function useMemberSearch(query) {
  const { functions } = useServices();
  return useQuery({
    queryKey: [MEMBER_SEARCH_KEY, query],
    queryFn: async () => (await functions.call("searchMembers", { query })).members,
    enabled: isMemberSearchQuery(query),
    staleTime: MINUTE_MS,
    gcTime: MINUTE_MS,
    refetchOnWindowFocus: false
  });
}
