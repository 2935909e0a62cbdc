import { SECOND_MS } from "@fyraften/domain";
import { useQuery } from "@tanstack/react-query";
import { useIsOnline } from "../useIsOnline";

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Runs `sync` once enabled, on foreground and on reconnect, and repeats it while it fails online.
 * Returns a function that runs it now, and that resolves even if it fails.
 */
export function useBackgroundSync({ name, sync, isEnabled }) {
  const isOnline = useIsOnline();
  const { refetch } = useQuery({
    queryKey: ["sync", name],
    queryFn: () => sync().then(() => null),
    // Without data, a refetch would join a sync in flight and could miss a change made since.
    initialData: null,
    enabled: isEnabled,
    // With the default of 0, no sync would start after the clock was set back.
    staleTime: -Infinity,
    refetchInterval: (query) => (isOnline && query.state.error ? RETRY_INTERVAL_MS : false),
    notifyOnChangeProps: []
  });
  return refetch;
}
