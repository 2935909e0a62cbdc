import { createStore } from "zustand/vanilla";
import { loadCatalog, saveManifest, saveSyncedAt, saveVenues } from "./catalogStorage";

// A page must fit the request timeout on a weak signal. The next sync resumes after the last one.
const PAGE_SIZE = 100;

/**
 * Holds the phone's copy of the catalog. `activeVenues` is sorted by name, and is undefined until
 * storage or the server has supplied it. A venue keeps its object identity until it changes.
 * `inactiveVenueIds` lists the venues that are known to be deactivated.
 */
export function createCatalogStore({ database, userStorage }) {
  const venuesById = new Map();
  // Every server change up to this catalogVersion is in venuesById.
  let syncedVersion = 0;

  const store = createStore(() => ({
    activeVenues: undefined,
    inactiveVenueIds: [],
    syncedAtMs: 0,
    error: null,
    restoreCatalog,
    syncCatalog,
    refreshVenue
  }));

  async function restoreCatalog() {
    const stored = await loadCatalog(userStorage);
    syncedVersion = stored.syncedVersion;
    mergeVenues(stored.venues);
    store.setState({ syncedAtMs: stored.syncedAtMs });
  }

  async function syncCatalog() {
    try {
      let rowCount;
      do rowCount = await syncNextPage();
      while (rowCount === PAGE_SIZE);
    } catch (error) {
      store.setState({ error });
      throw error;
    }
    // The system clock, as in a TanStack query's dataUpdatedAt.
    const syncedAtMs = Date.now();
    store.setState(({ activeVenues = [] }) => ({ activeVenues, syncedAtMs, error: null }));
    await saveSyncedAt(userStorage, syncedAtMs);
  }

  async function syncNextPage() {
    const venues = await database.read({
      collection: "catalogVenues",
      where: [["catalogVersion", ">", syncedVersion]],
      orderBy: [["catalogVersion", "asc"]],
      limit: PAGE_SIZE
    });
    if (venues.length === 0) return 0;

    mergeVenues(venues);
    syncedVersion = Math.max(syncedVersion, venues[venues.length - 1].catalogVersion);
    await saveCurrentCopies(venues);
    await saveManifest(userStorage, { venues: [...venuesById.values()], syncedVersion });
    return venues.length;
  }

  // Leaves syncedVersion alone: other venues can have unseen versions below this venue's.
  async function refreshVenue(venueId) {
    const venue = await database.read({ document: `catalogVenues/${venueId}` });
    if (venue && mergeVenues([venue])) await saveCurrentCopies([venue]);
  }

  /** Returns whether any of `venues` was newer than the copy in memory. */
  function mergeVenues(venues) {
    const newerVenues = venues.filter(
      ({ id, catalogVersion }) => catalogVersion > (venuesById.get(id)?.catalogVersion ?? 0)
    );
    if (newerVenues.length === 0) return false;

    newerVenues.forEach((venue) => venuesById.set(venue.id, venue));
    const allVenues = [...venuesById.values()];
    store.setState({
      activeVenues: allVenues.filter(({ active }) => active).sort(compareNames),
      inactiveVenueIds: allVenues.filter(({ active }) => !active).map(({ id }) => id)
    });
    return true;
  }

  function saveCurrentCopies(venues) {
    return saveVenues(
      userStorage,
      venues.map(({ id }) => venuesById.get(id))
    );
  }

  return store;
}

function compareNames(venue, otherVenue) {
  return venue.name < otherVenue.name ? -1 : Number(venue.name > otherVenue.name);
}
