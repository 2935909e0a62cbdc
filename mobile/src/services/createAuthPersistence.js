import { getReactNativePersistence } from "firebase/auth";

/** Keeps Auth's tokens in `secureStorage`, whose keys allow only letters, digits, ".", "-", "_". */
export function createAuthPersistence(secureStorage) {
  return getReactNativePersistence({
    getItem: (key) => secureStorage.getItem(encodeKey(key)),
    setItem: (key, value) => secureStorage.setItem(encodeKey(key), value),
    removeItem: (key) => secureStorage.removeItem(encodeKey(key))
  });
}

function encodeKey(key) {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}
