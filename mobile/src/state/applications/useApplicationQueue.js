import { useDocumentCount } from "../queries/useDocumentCount";
import { usePagedSearch } from "../queries/usePagedSearch";
import { describeQueue } from "./applicationQueries";

/** The waiting applications that match `searchText`, and `waitingCount` for the whole queue. */
export function useApplicationQueue(searchText) {
  const query = usePagedSearch(describeQueue(), {
    searchText,
    getText: ({ fullName, workplace }) => `${fullName} ${workplace}`
  });
  const waitingCount = useDocumentCount(
    describeQueue(),
    query.data?.map(({ id }) => id)
  );
  return { query, waitingCount };
}
