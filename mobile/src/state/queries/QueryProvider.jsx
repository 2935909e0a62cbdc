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
import { createPersistOptions } from "./createPersistOptions";
import { stopListenersWhenUnobserved } from "./liveQueryOptions";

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
