import { registerApp } from "@fyraften/mobile/registerApp";
import { createAuthPersistence } from "@fyraften/mobile/src/services/createAuthPersistence";
import { createDeviceServices } from "@fyraften/mobile/src/services/createDeviceServices";
import Constants from "expo-constants";
import { connectEmulatorsAfterFirstPaint } from "./connectEmulatorsAfterFirstPaint";
import { createDevClock } from "./createDevClock";
import { consoleErrorReporter } from "./standIns/consoleErrorReporter";

export function startPhone() {
  const deviceServices = createDeviceServices();
  const emulatorServices = connectEmulatorsAfterFirstPaint({
    splashScreen: deviceServices.splashScreen,
    host: Constants.expoConfig.hostUri.split(":")[0],
    persistence: createAuthPersistence(deviceServices.secureStorage),
    connectivity: deviceServices.connectivity,
    errorReporter: consoleErrorReporter
  });

  registerApp({
    ...deviceServices,
    ...emulatorServices,
    clock: createDevClock(Number(process.env.EXPO_PUBLIC_CLOCK_OFFSET_MS ?? 0)),
    errorReporter: consoleErrorReporter
  });
}
