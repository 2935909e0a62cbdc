import { randomUUID } from "node:crypto";
import { createFunctions } from "@fyraften/backend/createFunctions.js";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { LOOPBACK_HOST, PORTS } from "../devSettings.js";
import { createDevDependencies } from "./createDevDependencies.js";

process.env.METADATA_SERVER_DETECTION = "none";
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;

/**
 * Runs the real functions in this process against the Firestore and Auth emulators.
 * `overrides` replaces any dependency. The result holds the dependencies too.
 */
export function createLocalBackend({ projectId, clock, ...overrides }) {
  const app = initializeApp({ projectId }, randomUUID());
  const dependencies = { ...createDevDependencies({ app, clock }), ...overrides };
  const functions = createFunctions(dependencies);

  /** Returns `account` with the claims that an ID token issued now would keep for an hour. */
  async function captureClaims(account) {
    const { customClaims } = await dependencies.auth.getUser(account.userId);
    return { ...account, claims: customClaims ?? {} };
  }

  /** Calls a callable as `account`, or signed out when `account` is null. */
  async function callFunction(name, account, input = {}, { ipAddress = LOOPBACK_HOST } = {}) {
    const auth = account && {
      uid: account.userId,
      token: account.claims ?? (await captureClaims(account)).claims
    };
    const request = { auth, data: copyAsJson(input), rawRequest: { ip: ipAddress } };
    return copyAsJson(await functions[name].run(request));
  }

  return {
    ...dependencies,
    projectId,
    firestore: getFirestore(app),
    functions,
    call: callFunction,
    captureClaims,
    close: () => deleteApp(app)
  };
}

function copyAsJson(value) {
  return JSON.parse(JSON.stringify(value));
}
