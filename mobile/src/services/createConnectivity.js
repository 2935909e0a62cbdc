import NetInfo from "@react-native-community/netinfo";

export function createConnectivity(appLifecycle) {
  // The default reachability probe calls a third party; a request that hangs times out instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  const listeners = new Set();
  NetInfo.addEventListener(({ isConnected }) => {
    if (isOnline === (isConnected !== false)) return;
    isOnline = !isOnline;
    listeners.forEach((listener) => listener(isOnline));
  });
  // A change of network while the app is suspended can go unreported.
  appLifecycle.subscribe((isForeground) => isForeground && NetInfo.refresh());

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
  };
}
