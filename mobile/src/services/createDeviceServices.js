import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Image } from "expo-image";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { WebView } from "react-native-webview";
import { appLifecycle } from "./appLifecycle";
import { createConnectivity } from "./createConnectivity";
import { DateTimePicker, isPickerDialog } from "./DateTimePicker";
import { deleteSharedFiles, fileSharing } from "./fileSharing";
import { haptics } from "./haptics";
import { linking } from "./linking";
import { location } from "./location";
import { photos } from "./photos";
import { secureStorage } from "./secureStorage";

export function createDeviceServices() {
  preventAutoHideAsync();

  return {
    appLifecycle,
    connectivity: createConnectivity(appLifecycle),
    createUuid: randomUUID,
    dateTimePicker: { Picker: DateTimePicker, isDialog: isPickerDialog },
    fileSharing,
    haptics,
    imageCache: { clear: clearCachedFiles },
    keepAwake: { activate: activateKeepAwakeAsync, deactivate: deactivateKeepAwake },
    linking,
    location,
    photos,
    secureStorage,
    splashScreen: { hide },
    storage: AsyncStorage,
    WebView
  };
}

async function clearCachedFiles() {
  deleteSharedFiles();
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
