import NetInfo from "@react-native-community/netinfo";

export function createConnectivity() {
  // The default reachability probe calls a third party; a request that hangs times out instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  const listeners = new Set();
  NetInfo.addEventListener(({ isConnected }) => {
    if (isOnline === (isConnected !== false)) return;
    isOnline = !isOnline;
    listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
  };
}
