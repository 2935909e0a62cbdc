import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { LOOPBACK_HOST, PORTS } from "@fyraften/dev/devSettings.js";
import { doc, setDoc, setLogLevel } from "firebase/firestore";

const APPLICANT = { role: "applicant", memberStatus: null, venueIds: [] };
const MEMBER = { ...APPLICANT, role: "member", memberStatus: "active" };
const STAFF = { ...APPLICANT, role: "venue_staff", venueIds: ["lanterne"] };
const REVIEWER = { ...APPLICANT, role: "reviewer" };

// Each actor's name is its uid. `claims` is its token, and `user` its live document.
const ACTORS = {
  applicant: { claims: APPLICANT, user: APPLICANT },
  member: { claims: MEMBER, user: MEMBER },
  friend: { claims: MEMBER, user: MEMBER },
  stranger: { claims: MEMBER, user: MEMBER },
  suspended: { claims: MEMBER, user: { ...MEMBER, memberStatus: "suspended" } },
  unclaimed: { claims: {}, user: { ...REVIEWER, memberStatus: "active", venueIds: ["lanterne"] } },
  deleted: { claims: { ...REVIEWER, memberStatus: "active", venueIds: ["lanterne"] }, user: null },
  staff: { claims: STAFF, user: STAFF },
  otherStaff: { claims: { ...STAFF, venueIds: ["salt"] }, user: { ...STAFF, venueIds: ["salt"] } },
  removedStaff: { claims: STAFF, user: APPLICANT },
  reviewer: { claims: REVIEWER, user: REVIEWER },
  removedReviewer: { claims: REVIEWER, user: APPLICANT }
};

// The client logs every denied request.
setLogLevel("silent");

/** Loads the real rules into a project of its own, with every actor and `documents` by path. */
export async function createRulesEnvironment(documents) {
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: readFileSync(new URL("../firestore.rules", import.meta.url), "utf8")
    }
  });
  const userEntries = Object.entries(ACTORS)
    .filter(([, { user }]) => user)
    .map(([userId, { user }]) => [`users/${userId}`, user]);
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const entries = [...userEntries, ...Object.entries(documents)];
    await Promise.all(entries.map(([path, fields]) => setDoc(doc(firestore, path), fields)));
  });

  const clients = {
    signedOut: environment.unauthenticatedContext().firestore(),
    ...Object.fromEntries(
      Object.entries(ACTORS).map(([userId, { claims }]) => [
        userId,
        environment.authenticatedContext(userId, claims).firestore()
      ])
    )
  };

  /** Runs `operation(firestore)` as every actor, and returns the names of those it succeeded for. */
  async function listAllowedActors(operation) {
    const names = Object.keys(clients);
    const results = await Promise.all(names.map((name) => isAllowed(operation(clients[name]))));
    return names.filter((_, index) => results[index]);
  }

  return { clients, listAllowedActors, close: () => environment.cleanup() };
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return false;
  }
}
