import Constants from "expo-constants";
import { registerApp } from "./registerApp";
import { bindFirestoreToConnectivity } from "./src/services/bindFirestoreToConnectivity";
import { createAuthPersistence } from "./src/services/createAuthPersistence";
import { createBackendServices } from "./src/services/createBackendServices";
import { createDeviceServices } from "./src/services/createDeviceServices";
import { createErrorReporter } from "./src/services/createErrorReporter";
import { createFirebaseClients, FUNCTIONS_REGION } from "./src/services/createFirebaseClients";

const { firebase, bugsnag, contactEmail } = Constants.expoConfig.extra;

// Bugsnag subscribes to NetInfo, which the device services must configure first.
const deviceServices = createDeviceServices();
const errorReporter = createErrorReporter(bugsnag);
const clients = createFirebaseClients({
  options: firebase,
  persistence: createAuthPersistence(deviceServices.secureStorage)
});
bindFirestoreToConnectivity(clients.firestore, deviceServices.connectivity);
const backendServices = createBackendServices({
  clients,
  functionsBaseUrl: `https://${FUNCTIONS_REGION}-${firebase.projectId}.cloudfunctions.net`,
  connectivity: deviceServices.connectivity,
  errorReporter
});

registerApp({
  ...deviceServices,
  ...backendServices,
  clock: { getNow: () => new Date() },
  contactEmail,
  errorReporter
});
