import assert from "node:assert/strict";
import { test } from "node:test";
import { createMemberWithEverything } from "../tests/createMemberWithEverything.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { readAllStoredData } from "../tests/readAllStoredData.js";
import { runDeletionJob } from "./deletionJob.js";
import { PERSONAL_DATA_AREAS } from "./personalDataAreas.js";

async function createClosedAccount(t) {
  const backend = createTestBackend(t);
  const scenario = await createMemberWithEverything(backend);
  await backend.call("requestDeletion", scenario.member);
  const requestPath = `deletionRequests/${scenario.member.userId}`;
  const runTrigger = async () =>
    backend.functions.eraseDeletedAccount.run({
      data: await backend.firestore.doc(requestPath).get()
    });
  return { ...scenario, backend, requestPath, runTrigger };
}

async function findPathsContaining(backend, texts) {
  const pattern = new RegExp(texts.join("|"), "i");
  const entries = await readAllStoredData(backend);
  return entries.filter(({ path, text }) => pattern.test(path + text)).map(({ path }) => path);
}

// The job records a finished step with database.update, so this fails just after step `stepIndex` of a run.
function failAfterStep(database, stepIndex) {
  let recordedCount = 0;
  return {
    ...database,
    update(path, fields) {
      if (fields.completedSteps && recordedCount++ === stepIndex) throw new Error("interrupted");
      return database.update(path, fields);
    }
  };
}

test("after the deletion of a member who has one of everything", async (t) => {
  const { backend, member, identifiers, requestPath, runTrigger, ...others } =
    await createClosedAccount(t);
  const totalsPath = `venues/${others.venue.venueId}/dailyTotals`;
  const totalsBefore = await backend.listDocuments(totalsPath);

  await runTrigger();

  await t.test("her name, address, member number and images are nowhere", async () => {
    assert.deepEqual(await findPathsContaining(backend, identifiers), []);
  });

  await t.test("her uid is only in the deletion request", async () => {
    assert.deepEqual(await findPathsContaining(backend, [member.userId]), [requestPath]);
  });

  await t.test("her redemption stays, without her", async () => {
    const rows = await backend.listDocuments("redemptions");
    assert.deepEqual(
      rows.map((row) => [row.memberUserId, row.memberNumber, row.estSavingDkk]),
      [[null, null, 80]]
    );
  });

  await t.test("the venue's totals are unchanged", async () => {
    assert.deepEqual(await backend.listDocuments(totalsPath), totalsBefore);
  });

  await t.test("her RSVP goes to the first member on the waiting list", async () => {
    const rsvps = await backend.listDocuments(`events/${others.fullEvent.eventId}/rsvps`);
    assert.deepEqual(
      rsvps.map(({ id }) => id),
      [others.waitingMember.userId]
    );
  });

  await t.test("the venue that she ran alone is deactivated", async () => {
    assert.equal((await backend.database.get(`venues/${others.ownVenue.venueId}`)).active, false);
  });

  await t.test("the request is complete", async () => {
    assert.ok((await backend.database.get(requestPath)).completedAt instanceof Date);
  });
});

test("the job, interrupted after each step and run again, leaves only the request", async (t) => {
  const { backend, member, identifiers, requestPath, runTrigger } = await createClosedAccount(t);
  const context = { ...backend, userId: member.userId, now: backend.clock.getNow() };

  // Each run repeats the step that was interrupted, then is interrupted after the next one.
  for (const index of PERSONAL_DATA_AREAS.keys()) {
    const database = failAfterStep(backend.database, Math.min(index, 1));
    await assert.rejects(runDeletionJob({ ...context, database }), /interrupted/);
  }
  await runTrigger();

  assert.deepEqual(await findPathsContaining(backend, [...identifiers, member.userId]), [
    requestPath
  ]);
});

test("the sweep finishes a deletion whose trigger never ran", async (t) => {
  const { backend, member, requestPath } = await createClosedAccount(t);

  await backend.functions.runSweep.run();

  assert.deepEqual(await findPathsContaining(backend, [member.userId]), [requestPath]);
});
