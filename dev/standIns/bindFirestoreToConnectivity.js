import { disableNetwork, enableNetwork } from "firebase/firestore";

/** Cuts Firestore's connection while `connectivity` is offline, as airplane mode would. */
export function bindFirestoreToConnectivity(firestore, connectivity) {
  if (!connectivity.isOnline()) disableNetwork(firestore);
  return connectivity.subscribe((isOnline) =>
    isOnline ? enableNetwork(firestore) : disableNetwork(firestore)
  );
}
