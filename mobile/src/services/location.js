import * as Location from "expo-location";
import { applyTimeout } from "../utils/applyTimeout";

export const location = {
  /** Resolves to "granted", "denied" or "undetermined". */
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  /**
   * Resolves to `{ lat, lng }`, and rejects when there is no fix. `canPrompt` lets Android offer to
   * turn location on. `isPrecise` waits for an accuracy of about 10 m instead of 100 m.
   */
  async getPosition({ canPrompt = false, isPrecise = false } = {}) {
    const { coords } = await applyTimeout(
      Location.getCurrentPositionAsync({
        accuracy: isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: canPrompt
      })
    );
    return { lat: coords.latitude, lng: coords.longitude };
  }
};
