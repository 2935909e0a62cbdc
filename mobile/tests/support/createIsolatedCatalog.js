import { randomUUID } from "node:crypto";
import { LOOPBACK_HOST, PORTS } from "@fyraften/dev/devSettings";
import { deleteApp, initializeApp } from "firebase/app";
import { connectFirestoreEmulator, doc, getFirestore, writeBatch } from "firebase/firestore";
import { bindFirestoreToConnectivity } from "../../src/services/bindFirestoreToConnectivity";
import { createDatabaseService } from "../../src/services/createDatabaseService";
import { trackRenderedApp } from "./renderedApps";

/**
 * Stores `venues` in an emulator project of their own, so that a test controls the whole catalog.
 * `wrapServices` sends the app's catalog reads there, and everything else to the demo project.
 */
export async function createIsolatedCatalog(venues) {
  const projectId = `demo-catalog-${randomUUID().slice(0, 8)}`;
  const adminFirestore = connectProject(projectId);

  async function saveVenues(changedVenues) {
    const batch = writeBatch(adminFirestore);
    for (const { id, ...fields } of changedVenues) {
      batch.set(doc(adminFirestore, "catalogVenues", id), fields);
    }
    await batch.commit();
  }

  function wrapServices(services) {
    const firestore = connectProject(projectId);
    bindFirestoreToConnectivity(firestore, services.connectivity);
    const catalogDatabase = createDatabaseService(firestore);

    function routeRead(descriptor) {
      const isCatalog = (descriptor.collection ?? descriptor.document).startsWith("catalogVenues");
      return (isCatalog ? catalogDatabase : services.database).read(descriptor);
    }
    return { ...services, database: { ...services.database, read: routeRead } };
  }

  await saveVenues(venues);
  return { saveVenues, wrapServices };
}

// The emulator lets the token "owner" bypass the security rules.
function connectProject(projectId) {
  const app = initializeApp({ projectId }, randomUUID());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, { mockUserToken: "owner" });
  trackRenderedApp(() => deleteApp(app));
  return firestore;
}
