const closeCallbacks = new Set();

/** Returns `close`, made safe to call twice, and calls it when the test ends. */
export function trackRenderedApp(close) {
  const closeOnce = async () => closeCallbacks.delete(closeOnce) && close();
  closeCallbacks.add(closeOnce);
  return closeOnce;
}

/** Closes the newest first, so that an app ends before the connection that it uses. */
export async function closeRenderedApps() {
  for (const close of [...closeCallbacks].reverse()) await close();
}
