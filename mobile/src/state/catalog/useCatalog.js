import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useIsOnline } from "../useIsOnline";
import { useCatalogContext } from "./CatalogProvider";

/** Returns the active venues, each with its published `offers`, in the shape of a query. */
export function useCatalog() {
  const { catalogStore, syncCatalog } = useCatalogContext();
  const { activeVenues, error, syncedAtMs } = useStore(catalogStore);

  // With nothing to show, a retry returns to the loading state, as a query's does.
  function refetchCatalog() {
    if (!activeVenues) catalogStore.setState({ error: null });
    return syncCatalog();
  }

  return { data: activeVenues, error, dataUpdatedAt: syncedAtMs, refetch: refetchCatalog };
}

export function useInactiveVenueIds() {
  return useStore(useCatalogContext().catalogStore, ({ inactiveVenueIds }) => inactiveVenueIds);
}

/** Returns the phone's copy of an active venue, or undefined. It sends no request. */
export function useCatalogVenue(venueId) {
  return useStore(useCatalogContext().catalogStore, ({ activeVenues }) =>
    activeVenues?.find((venue) => venue.id === venueId)
  );
}

/**
 * Returns one venue in the shape of a query, and rereads it from the server while online.
 * `data` is null for a venue that is inactive or does not exist. `isRefreshed` says that the
 * server has answered, and so that whatever the venue lacks is really gone.
 */
export function useRefreshedVenue(venueId) {
  const { refreshVenue, syncedAtMs } = useStore(useCatalogContext().catalogStore);
  const venue = useCatalogVenue(venueId);
  const { dataUpdatedAt, error, refetch } = useQuery({
    queryKey: ["sync", "catalogVenue", venueId],
    queryFn: () => refreshVenue(venueId).then(() => null),
    enabled: useIsOnline(),
    gcTime: 0
  });

  const isRefreshed = dataUpdatedAt > 0;
  return {
    data: venue ?? (isRefreshed ? null : undefined),
    dataUpdatedAt: Math.max(dataUpdatedAt, syncedAtMs),
    error,
    isRefreshed,
    refetch
  };
}
