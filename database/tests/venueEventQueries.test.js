import { test } from "node:test";
import { createTestBackend } from "@fyraften/backend/tests/createTestBackend.js";
import { assertQueriesAreIndexed } from "./assertQueriesAreIndexed.js";

// No screen test or journey sends this query of the app, so checkAppQueries does not see it.
test("the list of a venue's past events has its index", async (t) => {
  const { firestore, clock, projectId } = createTestBackend(t);

  await firestore
    .collection("events")
    .where("venueId", "==", "lanterne")
    .where("endsAt", "<=", clock.getNow())
    .orderBy("endsAt", "desc")
    .get();

  await assertQueriesAreIndexed(projectId);
});
