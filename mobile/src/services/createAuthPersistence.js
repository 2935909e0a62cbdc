import { getReactNativePersistence } from "firebase/auth";

/** Keeps Auth's tokens in `secureStorage`, whose keys allow only letters, digits, ".", "-", "_". */
export function createAuthPersistence(secureStorage) {
  return getReactNativePersistence({
    getItem: (key) => secureStorage.getItem(encodeKey(key)),
    // Auth starts signed out when its trial write fails, so a full disk would end the session.
    setItem: (key, value) => secureStorage.setItem(encodeKey(key), value).catch(() => {}),
    removeItem: (key) => secureStorage.removeItem(encodeKey(key))
  });
}

function encodeKey(key) {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}
