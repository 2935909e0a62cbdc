import { randomUUID } from "node:crypto";
import { createDevClock } from "@fyraften/dev/createDevClock";
import { createLocationStandIn } from "@fyraften/dev/standIns/createLocationStandIn";
import { createMemoryStorage } from "@fyraften/dev/standIns/createMemoryStorage";
import { createSecureStorage } from "@fyraften/dev/standIns/createSecureStorage";
import { createSwitchableConnectivity } from "@fyraften/dev/standIns/createSwitchableConnectivity";
import { TextInput, View } from "react-native";
import { createTestPhotos } from "./createTestPhotos";

/** Returns one phone's device services. They outlive a restart of the app, as the phone does. */
export function createTestDevice(overrides) {
  const secureEntries = new Map();
  return {
    id: randomUUID(),
    appLifecycle: createAppLifecycle(),
    clock: createDevClock(backend.clockOffsetMs),
    connectivity: createSwitchableConnectivity(),
    createUuid: randomUUID,
    dateTimePicker: { Picker: TextPicker, isDialog: true },
    errorReporter: { reportError: jest.fn(console.error), reportFailedCall: jest.fn() },
    fileSharing: createSpies("shareFile"),
    haptics: createSpies("playSelection", "playTap", "playSuccess", "playWarning", "playError"),
    imageCache: createSpies("clear"),
    keepAwake: createSpies("activate", "deactivate"),
    linking: createLinking(),
    location: createLocationStandIn(),
    photos: createTestPhotos(),
    secureStorage: {
      ...createSecureStorage(createMemoryStorage(secureEntries)),
      entries: secureEntries
    },
    splashScreen: createSpies("hide"),
    storage: createMemoryStorage(),
    WebView: (props) => <View testID="web-view" {...props} />,
    ...overrides
  };
}

function createSpies(...names) {
  return Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]));
}

function createAppLifecycle() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: (isForeground) => listeners.forEach((listener) => listener(isForeground))
  };
}

function createLinking() {
  let urlListener;
  return {
    ...createSpies("openUrl", "openSettings"),
    subscribeToUrls(listener) {
      urlListener = listener;
      return () => (urlListener = undefined);
    },
    receiveUrl: (url) => urlListener(url)
  };
}

function TextPicker({ label, value, onChange }) {
  return <TextInput aria-label={`${label} picker`} value={value} onChangeText={onChange} />;
}
