import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

export const FUNCTIONS_REGION = "europe-west1";

/** All three clients share one app, so Firestore and the callables see the Auth user. */
export function createFirebaseClients({ options, persistence, appName }) {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION)
  };
}
