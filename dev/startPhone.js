import { registerApp } from "@fyraften/mobile/registerApp";
import { bindFirestoreToConnectivity } from "@fyraften/mobile/src/services/bindFirestoreToConnectivity";
import { createAuthPersistence } from "@fyraften/mobile/src/services/createAuthPersistence";
import { createDeviceServices } from "@fyraften/mobile/src/services/createDeviceServices";
import Constants from "expo-constants";
import { createDevClock } from "./createDevClock";
import { createEmulatorServices } from "./createEmulatorServices";
import { consoleErrorReporter } from "./standIns/consoleErrorReporter";

export function startPhone() {
  const deviceServices = createDeviceServices();
  const emulatorServices = createEmulatorServices({
    host: Constants.expoConfig.hostUri.split(":")[0],
    persistence: createAuthPersistence(deviceServices.secureStorage),
    connectivity: deviceServices.connectivity,
    errorReporter: consoleErrorReporter
  });
  bindFirestoreToConnectivity(emulatorServices.clients.firestore, deviceServices.connectivity);

  registerApp({
    ...deviceServices,
    ...emulatorServices,
    clock: createDevClock(Number(process.env.EXPO_PUBLIC_CLOCK_OFFSET_MS ?? 0)),
    errorReporter: consoleErrorReporter
  });
}
