import { render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "../../App";
import { applyTimeout } from "../../src/utils/applyTimeout";
import { connectServices } from "./connectServices";
import { createTestDevice } from "./createTestDevice";
import { trackRenderedApp } from "./renderedApps";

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
  const connectedServices = await connectServices({ account, device, ports });
  const services = wrapServices(connectedServices);

  const view = render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
  const close = trackRenderedApp(async () => {
    view.unmount();
    await waitForListenerRemoval(connectedServices);
    await connectedServices.close();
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
