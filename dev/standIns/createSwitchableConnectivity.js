/** A connectivity service that `setOnline` controls. */
export function createSwitchableConnectivity(isOnline = true) {
  const listeners = new Set();
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      if (nextIsOnline === isOnline) return;
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    }
  };
}
