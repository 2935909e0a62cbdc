import Constants from "expo-constants";
import { registerApp } from "./registerApp";
import { bindFirestoreToConnectivity } from "./src/services/bindFirestoreToConnectivity";
import { connectAfterFirstPaint } from "./src/services/connectAfterFirstPaint";
import { createAuthPersistence } from "./src/services/createAuthPersistence";
import { createBackendServices } from "./src/services/createBackendServices";
import { createDeviceServices } from "./src/services/createDeviceServices";
import { createErrorReporter } from "./src/services/createErrorReporter";
import { createFirebaseClients, FUNCTIONS_REGION } from "./src/services/createFirebaseClients";

const { firebase, bugsnag, contactEmail } = Constants.expoConfig.extra;

// Bugsnag subscribes to NetInfo, which the device services must configure first.
const deviceServices = createDeviceServices();
const errorReporter = createErrorReporter(bugsnag);
const { connectivity, secureStorage, splashScreen } = deviceServices;
const functionsBaseUrl = `https://${FUNCTIONS_REGION}-${firebase.projectId}.cloudfunctions.net`;

function connectBackend() {
  errorReporter.startSession();
  const clients = createFirebaseClients({
    options: firebase,
    persistence: createAuthPersistence(secureStorage)
  });
  bindFirestoreToConnectivity(clients.firestore, connectivity);
  return createBackendServices({ clients, functionsBaseUrl, connectivity, errorReporter });
}

registerApp({
  ...deviceServices,
  ...connectAfterFirstPaint({ splashScreen, functionsBaseUrl, connectBackend }),
  clock: { getNow: () => new Date() },
  contactEmail,
  errorReporter
});
