import { EMPTY_OFFER_FILTERS } from "@fyraften/domain";
import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { createStore } from "zustand/vanilla";
import { useServices } from "../ServicesContext";
import { useAccount, useUserStorage } from "../session/SessionProvider";
import { createCatalogStore } from "./createCatalogStore";
import { createFavouriteStore } from "./createFavouriteStore";
import { useBackgroundSync } from "./useBackgroundSync";

const CatalogContext = createContext(null);

/**
 * Provides one account's catalog, favourites and offer filters. Children mount once the stored
 * copies are read, and the server is asked only after that, and only for an active member.
 */
export function CatalogProvider({ children }) {
  const { database } = useServices();
  const account = useAccount();
  const userStorage = useUserStorage();
  const [stores] = useState(() => createStores({ database, userStorage, userId: account?.userId }));
  const [isRestored, setIsRestored] = useState(!userStorage);
  const catalog = stores.catalogStore.getInitialState();
  const favourites = stores.favouriteStore.getInitialState();

  useEffect(() => {
    if (isRestored) return;
    Promise.all([catalog.restoreCatalog(), favourites.restoreFavourites()]).finally(() =>
      setIsRestored(true)
    );
  }, [catalog, favourites, isRestored]);

  const isEnabled = isRestored && account?.access.memberStatus === "active";
  const syncCatalog = useBackgroundSync({ name: "catalog", sync: catalog.syncCatalog, isEnabled });
  const syncFavourites = useBackgroundSync({
    name: "favourites",
    sync: favourites.syncFavourites,
    isEnabled
  });
  const context = useMemo(
    () => ({ ...stores, syncCatalog, syncFavourites }),
    [stores, syncCatalog, syncFavourites]
  );

  return <CatalogContext value={context}>{isRestored && children}</CatalogContext>;
}

export function useCatalogContext() {
  return useContext(CatalogContext);
}

function createStores(dependencies) {
  return {
    catalogStore: createCatalogStore(dependencies),
    favouriteStore: createFavouriteStore(dependencies),
    filterStore: createStore(() => EMPTY_OFFER_FILTERS)
  };
}
