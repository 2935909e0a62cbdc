import { MINUTE_MS } from "@fyraften/domain";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";

/**
 * Returns how many documents match `descriptor`, or undefined before the first answer. Firestore
 * has no listener for a count, so it is read again each minute and whenever `revision` changes.
 */
export function useDocumentCount(descriptor, revision) {
  const { database } = useServices();
  return useQuery({
    queryKey: ["count", descriptor, revision],
    queryFn: () => database.count(descriptor),
    placeholderData: keepPreviousData,
    refetchInterval: MINUTE_MS,
    gcTime: 0
  }).data;
}
