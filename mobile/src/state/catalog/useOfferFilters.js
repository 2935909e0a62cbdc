import { EMPTY_OFFER_FILTERS, hasOfferFilters } from "@fyraften/domain";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useCatalogContext } from "./CatalogProvider";

/**
 * The filters that the offers list and the map share. `filters` is the argument of
 * matchesOfferFilters and matchesVenueFilters, and keeps its identity until it changes.
 */
export function useOfferFilters() {
  const { favouriteStore, filterStore } = useCatalogContext();
  const selection = useStore(filterStore);
  const favouriteVenueIds = useStore(favouriteStore, ({ venueIds }) =>
    selection.isFavouritesOnly ? venueIds : null
  );

  return useMemo(
    () => ({
      filters: { ...selection, favouriteVenueIds },
      hasFilters: hasOfferFilters(selection),
      updateFilters: filterStore.setState,
      clearFilters: () => filterStore.setState(EMPTY_OFFER_FILTERS)
    }),
    [favouriteVenueIds, filterStore, selection]
  );
}
