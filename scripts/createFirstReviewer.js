// Makes the first reviewer of a project, with the operator's Application Default Credentials.
import { parseArgs } from "node:util";
import { createFirstReviewer } from "@fyraften/backend/club/reviewerService.js";
import { createDatabase } from "@fyraften/backend/database/createDatabase.js";
import { emailSchema } from "@fyraften/domain";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import * as v from "valibot";

const USAGE = "Usage: node scripts/createFirstReviewer.js --project <project id> --email <address>";

try {
  await runCommand(parseOptions());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}

function parseOptions() {
  const { values } = parseArgs({
    options: { project: { type: "string" }, email: { type: "string" } }
  });
  if (!values.project || !values.email) throw new Error(USAGE);

  const emailResult = v.safeParse(emailSchema, values.email);
  if (!emailResult.success) throw new Error(`--email "${values.email}" is not an e-mail address`);
  return { projectId: values.project, email: emailResult.output };
}

async function runCommand({ projectId, email }) {
  const app = initializeApp({ projectId });
  try {
    const database = createDatabase(getFirestore(app));
    await createFirstReviewer({ database, auth: getAuth(app), email, now: new Date() });
    console.log(`${email} is a reviewer of ${projectId} and can sign in to the app.`);
  } finally {
    await deleteApp(app);
  }
}
