import * as Location from "expo-location";
import { applyTimeout } from "../utils/applyTimeout";

export const location = {
  /** Resolves to "granted", "denied" or "undetermined". */
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  /** Resolves to `{ lat, lng }`, and rejects when there is no fix. */
  async getPosition() {
    const { coords } = await applyTimeout(
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
    );
    return { lat: coords.latitude, lng: coords.longitude };
  }
};
