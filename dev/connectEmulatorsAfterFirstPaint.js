import { bindFirestoreToConnectivity } from "@fyraften/mobile/src/services/bindFirestoreToConnectivity";
import { connectAfterFirstPaint } from "@fyraften/mobile/src/services/connectAfterFirstPaint";
import { createEmulatorServices, getFunctionsBaseUrl } from "./createEmulatorServices";
import { CONTACT_EMAIL } from "./devSettings";

/** Connects as mobile/index.js does, but to the emulators. `options` go to createEmulatorServices. */
export function connectEmulatorsAfterFirstPaint({ splashScreen, ...options }) {
  function connectBackend() {
    const services = createEmulatorServices(options);
    bindFirestoreToConnectivity(services.clients.firestore, options.connectivity);
    return services;
  }

  const functionsBaseUrl = getFunctionsBaseUrl(options);
  return {
    ...connectAfterFirstPaint({ splashScreen, functionsBaseUrl, connectBackend }),
    contactEmail: CONTACT_EMAIL
  };
}
