import { setTimeout as sleep } from "node:timers/promises";
import { GrpcStatus } from "firebase-admin/firestore";

// Firestore aborts a transaction under contention; the default of 5 attempts is too few when
// many calls write one document.
const MAX_ABORTED_ATTEMPT_COUNT = 10;
const MAX_STALE_ATTEMPT_COUNT = 40;
const BACKOFF_STEP_MS = 50;

/**
 * Runs `callback` in a Firestore transaction, and again after a random and growing delay while the
 * commit fails on a stale precondition.
 */
export async function runTransaction(firestore, callback) {
  // A query without its index fails with the same status, but before the commit.
  let isCommitting;

  async function runCallback(transaction) {
    isCommitting = false;
    const result = await callback(transaction);
    isCommitting = true;
    return result;
  }

  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await firestore.runTransaction(runCallback, {
        maxAttempts: MAX_ABORTED_ATTEMPT_COUNT
      });
    } catch (error) {
      const isStale = isCommitting && error.code === GrpcStatus.FAILED_PRECONDITION;
      if (!isStale || attemptCount === MAX_STALE_ATTEMPT_COUNT) throw error;
      await sleep(Math.random() * attemptCount * BACKOFF_STEP_MS);
    }
  }
}
