import { createStore } from "zustand/vanilla";
import { applyTimeout } from "../../utils/applyTimeout";

const FAVOURITES_KEY = "favourites";
// The security rules refuse a longer list.
export const MAX_FAVOURITE_COUNT = 200;

/**
 * Holds the member's favourite `venueIds`. A change shows at once and stays in `pendingChanges`
 * (venue id to boolean), also across restarts, until a sync has applied it to the server's list.
 */
export function createFavouriteStore({ database, userStorage, userId }) {
  const path = `preferences/${userId}`;
  let lastSync = Promise.resolve();

  const store = createStore(() => ({
    venueIds: [],
    pendingChanges: {},
    restoreFavourites,
    syncFavourites,
    toggleFavourite
  }));

  async function restoreFavourites() {
    const { venueIds, pendingChanges } = (await userStorage.getRecord(FAVOURITES_KEY)) ?? {};
    if (Array.isArray(venueIds) && pendingChanges) store.setState({ venueIds, pendingChanges });
  }

  /** Returns false, and changes nothing, when the list is full. */
  function toggleFavourite(venueId) {
    const { venueIds, pendingChanges } = store.getState();
    const isFavourite = !venueIds.includes(venueId);
    if (isFavourite && venueIds.length >= MAX_FAVOURITE_COUNT) return false;

    saveState(venueIds, { ...pendingChanges, [venueId]: isFavourite });
    return true;
  }

  // Syncs run one at a time, so that an older list never overwrites a newer one.
  function syncFavourites() {
    lastSync = lastSync.then(exchangeChanges, exchangeChanges);
    return lastSync;
  }

  async function exchangeChanges() {
    const preferences = await database.read({ document: path });
    const sentChanges = store.getState().pendingChanges;
    const favouriteVenueIds = applyChanges(preferences?.favouriteVenueIds ?? [], sentChanges);
    if (Object.keys(sentChanges).length > 0) {
      await applyTimeout(database.write(path, { favouriteVenueIds }));
    }

    const unsentChanges = Object.entries(store.getState().pendingChanges).filter(
      ([venueId, isFavourite]) => sentChanges[venueId] !== isFavourite
    );
    await saveState(favouriteVenueIds, Object.fromEntries(unsentChanges));
  }

  function saveState(baseVenueIds, pendingChanges) {
    const state = { venueIds: applyChanges(baseVenueIds, pendingChanges), pendingChanges };
    store.setState(state);
    return userStorage.setRecord(FAVOURITES_KEY, state);
  }

  return store;
}

function applyChanges(venueIds, changes) {
  return [...new Set([...venueIds, ...Object.keys(changes)])]
    .filter((venueId) => changes[venueId] !== false)
    .slice(0, MAX_FAVOURITE_COUNT);
}
