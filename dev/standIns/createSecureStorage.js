const KEY_PATTERN = /^[\w.-]+$/;

/** Stands in for expo-secure-store on top of `storage`, and refuses the keys that it refuses. */
export function createSecureStorage(storage) {
  function getStorageKey(key) {
    if (!KEY_PATTERN.test(key))
      throw new Error(`secure storage key "${key}" does not match ${KEY_PATTERN}`);
    return `secure/${key}`;
  }

  return {
    getItem: async (key) => storage.getItem(getStorageKey(key)),
    setItem: async (key, value) => storage.setItem(getStorageKey(key), value),
    removeItem: async (key) => storage.removeItem(getStorageKey(key))
  };
}
