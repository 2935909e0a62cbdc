import { appLifecycle } from "@fyraften/mobile/src/services/appLifecycle";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { browserLocalPersistence } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";
import { connectEmulatorsAfterFirstPaint } from "../connectEmulatorsAfterFirstPaint";
import { createDevClock } from "../createDevClock";
import { consoleErrorReporter } from "../standIns/consoleErrorReporter";
import { createLocationStandIn } from "../standIns/createLocationStandIn";
import { createSecureStorage } from "../standIns/createSecureStorage";
import { createSwitchableConnectivity } from "../standIns/createSwitchableConnectivity";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserPhotos } from "./browserPhotos";
import { BrowserWebView } from "./BrowserWebView";
import { readPreviewSettings } from "./previewSettings";

const doNothing = async () => {};

export function createBrowserServices() {
  const settings = readPreviewSettings();
  const connectivity = createBrowserConnectivity();
  // A journey that sets `ports` closes them on purpose, and Firestore logs each dropped connection.
  if (settings.ports) setLogLevel("silent");
  const emulatorServices = connectEmulatorsAfterFirstPaint({
    splashScreen: { hide: doNothing },
    host: location.hostname === "localhost" ? "127.0.0.1" : location.hostname,
    ports: settings.ports,
    persistence: browserLocalPersistence,
    connectivity,
    errorReporter: consoleErrorReporter
  });

  return {
    ...emulatorServices,
    appLifecycle,
    clock: createDevClock(
      settings.clockOffsetMs ?? Number(process.env.EXPO_PUBLIC_CLOCK_OFFSET_MS ?? 0)
    ),
    connectivity,
    createUuid: randomUUID,
    dateTimePicker: { Picker: BrowserDateTimePicker, isDialog: false },
    errorReporter: consoleErrorReporter,
    fileSharing: { shareFile: downloadFile },
    haptics: {
      playSelection: doNothing,
      playTap: doNothing,
      playSuccess: doNothing,
      playWarning: doNothing,
      playError: doNothing
    },
    imageCache: { clear: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    linking: {
      openUrl: async (url) => void open(url, "_blank", "noopener"),
      openSettings: doNothing,
      subscribeToUrls: () => doNothing
    },
    location: createLocationStandIn(settings.location),
    photos: browserPhotos,
    secureStorage: createSecureStorage(AsyncStorage),
    storage: AsyncStorage,
    WebView: BrowserWebView
  };
}

function createBrowserConnectivity() {
  const isOnline = () => !readPreviewSettings().isAirplaneMode;
  const connectivity = createSwitchableConnectivity(isOnline());
  addEventListener("storage", () => connectivity.setOnline(isOnline()));
  return connectivity;
}

async function downloadFile({ fileName, mimeType, content }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}
