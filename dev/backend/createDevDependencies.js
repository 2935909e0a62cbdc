import { join } from "node:path";
import { SIGN_IN_LIMITS } from "@fyraften/backend/auth/signInLimits.js";
import { createDatabase } from "@fyraften/backend/database/createDatabase.js";
import { createMailSender } from "@fyraften/backend/notifications/createMailSender.js";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { CONTACT_EMAIL, LOOPBACK_HOST, PORTS, REGION } from "../devSettings.js";
import { createDirectoryFileStore } from "./createDirectoryFileStore.js";

export const FILE_STORE_DIRECTORY = join(import.meta.dirname, "../../output/files");

/** Returns the dependencies of createFunctions for the emulators of `app`'s project. */
export function createDevDependencies({ app, clock }) {
  return {
    database: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    clock,
    getHmacSecret: () => "development-hmac-secret",
    getContactEmail: () => CONTACT_EMAIL,
    mailSender: createMailSender(() => ({
      smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      from: `Fyraften <${CONTACT_EMAIL}>`
    })),
    fileStore: createDirectoryFileStore(join(FILE_STORE_DIRECTORY, app.options.projectId)),
    errorReporter: { reportError: (error, { functionName }) => console.error(functionName, error) },
    signInLimits: SIGN_IN_LIMITS,
    functionOptions: { region: REGION }
  };
}
