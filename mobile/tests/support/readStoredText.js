/** Returns everything in the device's ordinary storage as one string. */
export async function readStoredText({ storage }) {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map((key) => storage.getItem(key)))).join("\n");
}
