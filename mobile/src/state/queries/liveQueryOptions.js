import { queryOptions } from "@tanstack/react-query";
import { applyTimeout } from "../../utils/applyTimeout";

const unsubscribeByQuery = new WeakMap();

/**
 * Returns options for a query that a Firestore listener keeps current while it has observers.
 * With `isStored` its data is kept on the phone and shown until the server answers. With
 * `isEssential` that copy is the last to be dropped for space.
 */
export function liveQueryOptions(
  database,
  descriptor,
  { isStored = false, isEssential = false, ...options } = {}
) {
  function startListener({ client, queryKey, signal }) {
    const query = client.getQueryCache().find({ queryKey });
    stopListener(query);
    signal.addEventListener("abort", () => stopListener(query));

    return applyTimeout(
      new Promise((resolve, reject) => {
        function handleData(data) {
          client.setQueryData(queryKey, data);
          resolve(data);
        }

        function handleError(error) {
          stopListener(query);
          query.setState({ status: "error", error, ...(error.isRefusal && { data: undefined }) });
          reject(error);
        }

        unsubscribeByQuery.set(query, database.subscribe(descriptor, handleData, handleError));
      })
    );
  }

  return queryOptions({
    queryKey: ["live", descriptor],
    queryFn: startListener,
    // With 0, data stored while the clock was fast would count as fresh and start no listener.
    staleTime: (query) => (unsubscribeByQuery.has(query) ? Infinity : -Infinity),
    meta: { isStored, isEssential },
    gcTime: isStored ? Infinity : 0,
    ...options
  });
}

export function stopListenersWhenUnobserved(queryClient) {
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === "observerRemoved" && query.getObserversCount() === 0) stopListener(query);
  });
}

function stopListener(query) {
  unsubscribeByQuery.get(query)?.();
  unsubscribeByQuery.delete(query);
}
