import { createBackendServices } from "@fyraften/mobile/src/services/createBackendServices";
import { createFirebaseClients } from "@fyraften/mobile/src/services/createFirebaseClients";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { CONTACT_EMAIL, PORTS, PROJECT_ID, REGION } from "./devSettings";
import { queryMissingDocumentsById } from "./standIns/queryMissingDocumentsById";

/** Returns the app's real backend services, connected to the emulators on `host`. */
export function createEmulatorServices({
  host,
  ports = PORTS,
  persistence,
  appName,
  connectivity,
  errorReporter
}) {
  const clients = createFirebaseClients({
    options: { projectId: PROJECT_ID, apiKey: "demo-api-key" },
    persistence,
    appName
  });
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);

  const functionsBaseUrl = getFunctionsBaseUrl({ host, ports });
  const services = createBackendServices({
    clients,
    functionsBaseUrl,
    connectivity,
    errorReporter
  });
  return {
    ...services,
    database: queryMissingDocumentsById(services.database),
    clients,
    contactEmail: CONTACT_EMAIL
  };
}

export function getFunctionsBaseUrl({ host, ports = PORTS }) {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}`;
}
