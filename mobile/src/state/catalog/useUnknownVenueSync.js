import { useEffect } from "react";
import { useCatalogContext } from "./CatalogProvider";
import { useCatalog, useInactiveVenueIds } from "./useCatalog";

/** Syncs the catalog when one of `venueIds` has joined since the last sync. */
export function useUnknownVenueSync(venueIds) {
  const { syncCatalog } = useCatalogContext();
  const activeVenues = useCatalog().data;
  const knownIds = new Set([...(activeVenues ?? []).map(({ id }) => id), ...useInactiveVenueIds()]);
  const unknownVenueId = activeVenues && venueIds.find((venueId) => !knownIds.has(venueId));

  useEffect(() => {
    if (unknownVenueId) syncCatalog();
  }, [syncCatalog, unknownVenueId]);
}
