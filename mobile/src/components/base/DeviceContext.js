import { createContext, useContext } from "react";

/**
 * What base components need from outside, so that no screen has to pass it down:
 * `{ clock, dateTimePicker, haptics, idToken, imageBaseUrl, isOnline }`.
 */
export const DeviceContext = createContext(null);

export function useDevice() {
  return useContext(DeviceContext);
}
