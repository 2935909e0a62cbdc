import { useMemo } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { DeviceContext } from "./src/components/base/DeviceContext";
import { ErrorBoundary } from "./src/components/base/ErrorBoundary";
import { ToastHost } from "./src/components/base/ToastHost";
import { RoleNavigator } from "./src/navigation/RoleNavigator";
import { usePendingLink } from "./src/navigation/usePendingLink";
import { CatalogProvider } from "./src/state/catalog/CatalogProvider";
import { OfflineCardLoader } from "./src/state/OfflineCardLoader";
import { QueryProvider } from "./src/state/queries/QueryProvider";
import { ServicesContext, useServices } from "./src/state/ServicesContext";
import { SessionProvider, useSession } from "./src/state/session/SessionProvider";
import { useIdToken } from "./src/state/session/useIdToken";
import { useIsOnline } from "./src/state/useIsOnline";
import { ThemeProvider } from "./src/theme/ThemeProvider";

/** The entry point builds `services` and supplies the safe-area insets. */
export function App({ services }) {
  function handleRenderError(error) {
    services.splashScreen.hide();
    services.errorReporter.reportError(error);
  }

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ServicesContext value={services}>
        <SessionProvider>
          <DeviceProvider>
            <ThemeProvider>
              <ErrorBoundary onError={handleRenderError}>
                <AccountScope />
                <ToastHost />
              </ErrorBoundary>
            </ThemeProvider>
          </DeviceProvider>
        </SessionProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

// The key discards everything in memory whenever the account's storage is emptied or replaced.
function AccountScope() {
  const { status, userStorage, storageGeneration } = useSession((session) => session);
  const pendingLink = usePendingLink();
  if (status === "restoring") return null;

  return (
    <QueryProvider key={userStorage ? storageGeneration : "signedOut"} userStorage={userStorage}>
      <CatalogProvider>
        <OfflineCardLoader />
        <RoleNavigator pendingLink={pendingLink} />
      </CatalogProvider>
    </QueryProvider>
  );
}

function DeviceProvider({ children }) {
  const { clock, dateTimePicker, functions, haptics } = useServices();
  const idToken = useIdToken();
  const isOnline = useIsOnline();
  const device = useMemo(
    () => ({ clock, dateTimePicker, haptics, idToken, imageBaseUrl: functions.baseUrl, isOnline }),
    [clock, dateTimePicker, functions, haptics, idToken, isOnline]
  );
  return <DeviceContext value={device}>{children}</DeviceContext>;
}
