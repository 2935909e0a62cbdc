import { setTimeout as sleep } from "node:timers/promises";
import { GrpcStatus } from "firebase-admin/firestore";

const MAX_ATTEMPT_COUNT = 40;
const BACKOFF_STEP_MS = 50;

/** Repeats `operation`, after a random and growing delay, while another writer gets in first. */
export async function retryOnFailedPrecondition(operation) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await operation();
    } catch (error) {
      const isStale = error.code === GrpcStatus.FAILED_PRECONDITION;
      if (!isStale || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await sleep(Math.random() * attemptCount * BACKOFF_STEP_MS);
    }
  }
}
