import { createEmulatorServices } from "@fyraften/dev/createEmulatorServices";
import { LOOPBACK_HOST } from "@fyraften/dev/devSettings";
import { render } from "@testing-library/react-native";
import { deleteApp } from "firebase/app";
import { setLogLevel } from "firebase/firestore";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "../../App";
import { bindFirestoreToConnectivity } from "../../src/services/bindFirestoreToConnectivity";
import { createAuthPersistence } from "../../src/services/createAuthPersistence";
import { createTestDevice } from "./createTestDevice";
import { trackRenderedApp } from "./renderedApps";

// Firestore logs each dropped connection, and tests drop them on purpose.
setLogLevel("silent");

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
