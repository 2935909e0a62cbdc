import { createEmulatorServices } from "@fyraften/dev/createEmulatorServices";
import { LOOPBACK_HOST } from "@fyraften/dev/devSettings";
import { render } from "@testing-library/react-native";
import { deleteApp } from "firebase/app";
import { setLogLevel } from "firebase/firestore";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "../../App";
import { bindFirestoreToConnectivity } from "../../src/services/bindFirestoreToConnectivity";
import { createAuthPersistence } from "../../src/services/createAuthPersistence";
import { applyTimeout } from "../../src/utils/applyTimeout";
import { createTestDevice } from "./createTestDevice";
import { trackRenderedApp } from "./renderedApps";

// Firestore logs each dropped connection, and tests drop them on purpose.
setLogLevel("silent");

const LISTENER_REMOVAL_TIMEOUT_MS = 1500;

/**
 * Renders the whole app against the emulators, signed in as `account` if given. `now` sets the
 * phone's clock, and `wrapServices` can replace any service, for example to make a call fail.
 */
export async function renderApp({
  account,
  now,
  device = createTestDevice(),
  ports,
  wrapServices = (services) => services
} = {}) {
  if (now) device.clock.setNow(now);
  const emulatorServices = createEmulatorServices({
    ...device,
    host: LOOPBACK_HOST,
    ports,
    appName: device.id,
    persistence: createAuthPersistence(device.secureStorage)
  });
  const unbindFirestore = bindFirestoreToConnectivity(
    emulatorServices.clients.firestore,
    device.connectivity
  );
  const services = wrapServices({ ...device, ...emulatorServices });
  if (account) await services.auth.signIn(await backend.auth.createCustomToken(account.userId));

  const view = render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
  const close = trackRenderedApp(async () => {
    view.unmount();
    unbindFirestore();
    await waitForListenerRemoval(emulatorServices);
    await deleteApp(emulatorServices.clients.app);
  });

  return {
    device,
    services,
    close,
    /** Ends the app and starts it again on the same device, with any of renderApp's options. */
    async restart(options) {
      await close();
      return renderApp({ device, ...options });
    }
  };
}

// The emulator keeps serving the listeners of a closed connection, which slows every later write.
// A read travels on the same stream behind their removal, so any answer shows that it has arrived.
async function waitForListenerRemoval({ database }) {
  await new Promise((resolve) => setTimeout(resolve));
  await Promise.allSettled([
    applyTimeout(database.read({ document: "users/none" }), LISTENER_REMOVAL_TIMEOUT_MS)
  ]);
}
