const closeCallbacks = new Set();

/** Returns `close`, made safe to call twice, and calls it when the test ends. */
export function trackRenderedApp(close) {
  const closeOnce = async () => closeCallbacks.delete(closeOnce) && close();
  closeCallbacks.add(closeOnce);
  return closeOnce;
}

export async function closeRenderedApps() {
  for (const close of closeCallbacks) await close();
}
