import { useStore } from "zustand";
import { useCatalogContext } from "./CatalogProvider";

/** `toggleFavourite` returns false when the list of favourites is full. */
export function useFavourite(venueId) {
  const { favouriteStore, syncFavourites } = useCatalogContext();
  const isFavourite = useStore(favouriteStore, ({ venueIds }) => venueIds.includes(venueId));

  function toggleFavourite() {
    const isChanged = favouriteStore.getState().toggleFavourite(venueId);
    if (isChanged) syncFavourites();
    return isChanged;
  }

  return { isFavourite, toggleFavourite };
}
