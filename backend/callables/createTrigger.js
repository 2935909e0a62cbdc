import { onDocumentCreated } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";
import { convertSnapshot } from "../database/createDatabase.js";

/**
 * Builds a background function from `{ document, handler }`, which runs with the created `record`,
 * or from `{ schedule, handler }`. A handler must be idempotent: events can arrive twice.
 */
export function createTrigger(name, { document, schedule, handler, options }, dependencies) {
  const triggerOptions = { ...dependencies.functionOptions, ...options };

  async function runHandler(record) {
    try {
      await handler({ ...dependencies, record, now: dependencies.clock.getNow() });
    } catch (error) {
      await dependencies.errorReporter.reportError(error, { functionName: name });
      throw error;
    }
  }

  if (schedule) return onSchedule({ ...triggerOptions, schedule }, () => runHandler(null));
  return onDocumentCreated({ ...triggerOptions, document }, (event) =>
    runHandler(convertSnapshot(event.data))
  );
}
