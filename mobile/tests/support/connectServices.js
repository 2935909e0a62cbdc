import { createEmulatorServices } from "@fyraften/dev/createEmulatorServices";
import { LOOPBACK_HOST } from "@fyraften/dev/devSettings";
import { deleteApp } from "firebase/app";
import { setLogLevel } from "firebase/firestore";
import { bindFirestoreToConnectivity } from "../../src/services/bindFirestoreToConnectivity";
import { createAuthPersistence } from "../../src/services/createAuthPersistence";
import { createTestDevice } from "./createTestDevice";
import { trackRenderedApp } from "./renderedApps";

// Firestore logs each dropped connection, and tests drop them on purpose.
setLogLevel("silent");

/** Returns the app's services on the emulators, without rendering it, until the test ends. */
export async function connectServices({ account, device = createTestDevice(), ports }) {
  const services = createEmulatorServices({
    ...device,
    host: LOOPBACK_HOST,
    ports,
    appName: device.id,
    persistence: createAuthPersistence(device.secureStorage)
  });
  const { app, firestore } = services.clients;
  const unbindFirestore = bindFirestoreToConnectivity(firestore, device.connectivity);
  const close = trackRenderedApp(async () => {
    unbindFirestore();
    await deleteApp(app);
  });

  if (account) await services.auth.signIn(await backend.auth.createCustomToken(account.userId));
  return { ...device, ...services, close };
}
