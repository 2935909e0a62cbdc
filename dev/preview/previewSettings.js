const STORAGE_KEY = "preview/settings";

/**
 * Settings shared by the panel, the app's frame and the journeys, through localStorage:
 * `{ isAirplaneMode?, clockOffsetMs?, location?, ports?, fontScale?, hasPhoneInsets? }`.
 */
export function readPreviewSettings() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}");
}

export function updatePreviewSettings(changes) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readPreviewSettings(), ...changes }));
}
