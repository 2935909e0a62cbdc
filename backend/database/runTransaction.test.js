import assert from "node:assert/strict";
import { test } from "node:test";
import { GrpcStatus } from "firebase-admin/firestore";
import { createTestBackend } from "../tests/createTestBackend.js";
import { runTransaction } from "./runTransaction.js";

test("a transaction whose precondition is stale runs again", async (t) => {
  const { firestore } = createTestBackend(t);
  const reference = firestore.doc("counters/test");
  const updateTimes = [];
  for (const value of [1, 2]) updateTimes.push((await reference.set({ value })).writeTime);

  await runTransaction(firestore, (transaction) => {
    transaction.update(reference, { value: 3 }, { lastUpdateTime: updateTimes.shift() });
  });

  assert.equal((await reference.get()).get("value"), 3);
});

test("a query that lacks its index is not retried", async (t) => {
  const { firestore } = createTestBackend(t);
  const error = Object.assign(new Error("The query requires an index."), {
    code: GrpcStatus.FAILED_PRECONDITION
  });
  const runQuery = t.mock.fn(() => Promise.reject(error));

  await assert.rejects(runTransaction(firestore, runQuery), error);

  assert.equal(runQuery.mock.callCount(), 1);
});
