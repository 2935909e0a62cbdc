import { disableNetwork, enableNetwork } from "firebase/firestore";

/**
 * Stops Firestore's connection while `connectivity` is offline and restarts it on reconnect. The
 * SDK cannot observe a phone's network, so it would wait out a backoff of up to a minute.
 */
export function bindFirestoreToConnectivity(firestore, connectivity) {
  if (!connectivity.isOnline()) disableNetwork(firestore);
  return connectivity.subscribe((isOnline) =>
    isOnline ? enableNetwork(firestore) : disableNetwork(firestore)
  );
}
