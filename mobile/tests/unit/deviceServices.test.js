import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { File } from "expo-file-system";
import nativeHaptics from "expo-haptics/src/ExpoHaptics";
import { Image } from "expo-image";
import * as KeepAwake from "expo-keep-awake";
import { clearInitialURL, getLinkingURL } from "expo-linking";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from "expo-secure-store";
import nativeSecureStore from "expo-secure-store/build/ExpoSecureStore";
import nativeSharing from "expo-sharing/build/SharingNativeModule";
import * as SplashScreen from "expo-splash-screen";
import { AppState, Linking, Platform } from "react-native";
import { createDeviceServices } from "../../src/services/createDeviceServices";
import { createTestDevice } from "../support/createTestDevice";

// Only the functions that call into native code are replaced.
jest.mock("expo-haptics/src/ExpoHaptics", () => ({
  selectionAsync: jest.fn(),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performHapticsAsync: jest.fn()
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn()
}));
jest.mock("expo-splash-screen", () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn()
}));
jest.mock("expo-sharing/build/SharingNativeModule", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-secure-store/build/ExpoSecureStore", () => {
  const entries = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => entries.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => entries.set(key, value)),
    deleteValueWithKeyAsync: async (key) => entries.delete(key)
  };
});
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("react-native-webview", () => ({ WebView: () => null }));

const CSV_FILE = { fileName: "redemptions.csv", mimeType: "text/csv", content: "Øl,30" };
let services;

function emitAppState(state) {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

function emitNetworkState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

async function shareCsvFile() {
  await services.fileSharing.shareFile(CSV_FILE);
  return new File(nativeSharing.shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
  jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true);
  services = createDeviceServices();
});

test("the phone has every device service that the tests replace", () => {
  const entryPointKeys = ["id", "clock", "errorReporter"];
  const expectedKeys = Object.keys(createTestDevice()).filter(
    (key) => !entryPointKeys.includes(key)
  );

  expect(Object.keys(services).sort()).toEqual(expectedKeys.sort());
});

test("leaving and entering the foreground are each reported once", () => {
  const listener = jest.fn();
  services.appLifecycle.subscribe(listener);

  ["inactive", "background", "inactive", "active"].forEach(emitAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("a system prompt over the app is not reported as leaving the foreground", () => {
  const listener = jest.fn();
  services.appLifecycle.subscribe(listener);

  ["inactive", "active"].forEach(emitAppState);

  expect(listener).not.toHaveBeenCalled();
});

test("connectivity reports only changes", () => {
  const listener = jest.fn();
  services.connectivity.subscribe(listener);

  [true, false, false, true].forEach((isConnected) => emitNetworkState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("an unknown network state counts as online", () => {
  emitNetworkState({ isConnected: null });

  expect(services.connectivity.isOnline()).toBe(true);
});

test("the network state is read again on entering the foreground", () => {
  ["background", "active"].forEach(emitAppState);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test("the reachability probe is turned off", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ...Platform.select({
    ios: [
      ["playSelection", "selectionAsync", []],
      ["playTap", "impactAsync", ["light"]]
    ],
    android: [
      ["playSelection", "performHapticsAsync", ["clock-tick"]],
      ["playTap", "performHapticsAsync", ["virtual-key"]]
    ]
  }),
  ["playSuccess", "notificationAsync", ["success"]],
  ["playWarning", "notificationAsync", ["warning"]],
  ["playError", "notificationAsync", ["error"]]
])("%s calls the native %s", async (methodName, nativeMethodName, expectedArguments) => {
  await services.haptics[methodName]();

  expect(nativeHaptics[nativeMethodName]).toHaveBeenCalledWith(...expectedArguments);
});

test("a URL listener gets the launch URL and then each opened one", () => {
  getLinkingURL.mockReturnValueOnce("fyraften://venue/first");
  const listener = jest.fn();
  services.linking.subscribeToUrls(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: "fyraften://venue/second" });

  expect(listener.mock.calls).toEqual([["fyraften://venue/first"], ["fyraften://venue/second"]]);
});

test("a delivered URL is cleared, so that a later listener does not get it", () => {
  getLinkingURL.mockReturnValueOnce("fyraften://venue/first");

  services.linking.subscribeToUrls(jest.fn());

  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});

test("the splash screen is held from the start", () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test("the splash screen hides on request", () => {
  services.splashScreen.hide();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test.each([
  ["activate", "activateKeepAwakeAsync"],
  ["deactivate", "deactivateKeepAwake"]
])("keepAwake.%s passes its tag to %s", async (methodName, functionName) => {
  await services.keepAwake[methodName]("card");

  expect(KeepAwake[functionName]).toHaveBeenCalledWith("card");
});

test("the app's settings open through the system", async () => {
  await services.linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("a URL opens through the system", async () => {
  await services.linking.openUrl("https://lanterne.example/menu.pdf");

  expect(Linking.openURL).toHaveBeenCalledWith("https://lanterne.example/menu.pdf");
});

test("a shared file holds its content", async () => {
  const file = await shareCsvFile();

  expect(await file.text()).toBe(CSV_FILE.content);
});

test("a shared file has a type for both platforms", async () => {
  await shareCsvFile();

  expect(nativeSharing.shareAsync.mock.lastCall[1]).toEqual({
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text"
  });
});

test("clearing the cache removes shared files", async () => {
  const file = await shareCsvFile();

  await services.imageCache.clear();

  expect(file.exists).toBe(false);
});

test("clearing the cache removes cached images", async () => {
  await services.imageCache.clear();

  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

test("a secure value is stored for this device only", async () => {
  await services.secureStorage.setItem("pin", "2719");

  expect(nativeSecureStore.setValueWithKeyAsync).toHaveBeenLastCalledWith("2719", "pin", {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  });
});

test("a secure value is not written to ordinary storage", async () => {
  await services.secureStorage.setItem("pin", "2719");

  expect(await AsyncStorage.getItem("pin")).toBeNull();
});

test("a secure value can be read until it is removed", async () => {
  await services.secureStorage.setItem("pin", "2719");
  expect(await services.secureStorage.getItem("pin")).toBe("2719");

  await services.secureStorage.removeItem("pin");

  expect(await services.secureStorage.getItem("pin")).toBeNull();
});
