import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
  useIsRestoring
} from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { useServices } from "../ServicesContext";
import { stopListenersWhenUnobserved } from "./liveQueryOptions";

const PERSIST_THROTTLE_MS = 250;
// Bounds the stored copy, which Android limits to about 2 MB.
const MAX_STORED_QUERY_COUNT = 60;

/** Provides a query cache that lives as long as this component, stored in `userStorage` if any. */
export function QueryProvider({ userStorage, children }) {
  const { appLifecycle, connectivity } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => userStorage && createPersistOptions(userStorage));

  useEffect(() => {
    focusManager.setEventListener(appLifecycle.subscribe);
    onlineManager.setOnline(connectivity.isOnline());
    onlineManager.setEventListener(connectivity.subscribe);
  }, [appLifecycle, connectivity]);

  if (!persistOptions)
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <RestoreGate>{children}</RestoreGate>
    </PersistQueryClientProvider>
  );
}

function RestoreGate({ children }) {
  return useIsRestoring() ? null : children;
}

function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
      mutations: { networkMode: "always", gcTime: 0 }
    }
  });
  stopListenersWhenUnobserved(queryClient);
  return queryClient;
}

function createPersistOptions(userStorage) {
  return {
    persister: createAsyncStoragePersister({
      key: "queries",
      storage: {
        getItem: userStorage.getRecord,
        setItem: userStorage.setRecord,
        removeItem: userStorage.removeRecord
      },
      serialize: keepNewestQueries,
      deserialize: (persistedClient) => persistedClient,
      throttleTime: PERSIST_THROTTLE_MS
    }),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      // The default would drop a query whose refetch failed.
      shouldDehydrateQuery: (query) => query.meta?.isStored && query.state.data !== undefined,
      // A mutation's variables can hold a PIN.
      shouldDehydrateMutation: () => false
    }
  };
}

function keepNewestQueries(persistedClient) {
  const queries = [...persistedClient.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_STORED_QUERY_COUNT)
    .map((query) => ({ ...query, state: { ...query.state, status: "success", error: null } }));
  return { ...persistedClient, clientState: { mutations: [], queries } };
}
