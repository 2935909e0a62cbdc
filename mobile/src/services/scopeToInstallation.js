const INSTALLATION_KEY = "device/isInstalled";
const KEY_LIST_KEY = "storedKeys";

/**
 * Returns `keychain`, emptied before its first use after an install. The iOS keychain survives an
 * uninstall and cannot be listed, so each key is recorded before its first write, and `storage`,
 * which an uninstall does remove, holds the marker of this installation.
 */
export function scopeToInstallation(keychain, storage) {
  let keyListPromise;

  async function loadKeyList() {
    const keys = (await keychain.getItem(KEY_LIST_KEY))?.split(",") ?? [];
    if (!(await markInstallation())) return keys;

    await Promise.all(keys.map(keychain.removeItem));
    await keychain.removeItem(KEY_LIST_KEY);
    return [];
  }

  // A storage failure must not pass for a new install, which would erase unsent redemptions.
  async function markInstallation() {
    try {
      if (await storage.getItem(INSTALLATION_KEY)) return false;
      await storage.setItem(INSTALLATION_KEY, "true");
      return true;
    } catch {
      return false;
    }
  }

  function getKeyList() {
    keyListPromise ??= loadKeyList().catch((error) => {
      keyListPromise = undefined;
      throw error;
    });
    return keyListPromise;
  }

  return {
    getItem: (key) => getKeyList().then(() => keychain.getItem(key)),
    removeItem: (key) => getKeyList().then(() => keychain.removeItem(key)),
    async setItem(key, value) {
      const keys = await getKeyList();
      if (!keys.includes(key)) {
        keys.push(key);
        await keychain.setItem(KEY_LIST_KEY, keys.join(","));
      }
      await keychain.setItem(key, value);
    }
  };
}
