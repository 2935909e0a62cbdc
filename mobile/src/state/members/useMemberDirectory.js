import { getMemberQueryToken, parseMemberNumber } from "@fyraften/domain";
import { useLiveQuery } from "../queries/useLiveQuery";
import { usePagedSearch } from "../queries/usePagedSearch";

/** Members by name. A `searchText` that is a member number finds that member in any status. */
export function useMemberDirectory({ searchText, isSuspendedOnly }) {
  const memberNumber = parseMemberNumber(searchText);
  const statusFilters = isSuspendedOnly ? [["status", "==", "suspended"]] : [];

  return usePagedSearch(
    {
      collection: "members",
      where: memberNumber ? [["memberNumber", "==", memberNumber]] : statusFilters,
      orderBy: [["normalizedName", "asc"]]
    },
    {
      searchText: memberNumber ? "" : searchText,
      getText: ({ fullName }) => fullName,
      getToken: getMemberQueryToken
    }
  );
}

export function useMember(memberUserId) {
  return useLiveQuery({ document: `members/${memberUserId}` });
}
