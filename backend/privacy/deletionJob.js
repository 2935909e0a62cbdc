import { createDeletionRequestRepository } from "../database/repositories/deletionRequestRepository.js";
import { PERSONAL_DATA_AREAS } from "./personalDataAreas.js";

/** Erases each area that the request of `userId` has not completed. It is safe to run again. */
export async function runDeletionJob(context) {
  const { database, userId, now } = context;
  const requests = createDeletionRequestRepository(database);
  const { completedAt, completedSteps } = await requests.getRequest(userId);
  if (completedAt) return;

  try {
    for (const { name, eraseData } of PERSONAL_DATA_AREAS) {
      if (completedSteps.includes(name)) continue;
      await eraseData(context);
      await requests.addCompletedStep(userId, name);
    }
  } catch (error) {
    await requests.markFailed(userId, now);
    throw error;
  }
  await requests.markCompleted(userId, now);
}

/** The trigger for a new deletion request, which is `context.record`. */
export function eraseDeletedAccount(context) {
  return runDeletionJob({ ...context, userId: context.record.userId });
}

/** Runs the job of every incomplete request. One that fails does not hold up the others. */
export async function finishStuckDeletions(context) {
  const requests = createDeletionRequestRepository(context.database);
  for (const { userId } of await requests.listIncompleteRequests()) {
    await runDeletionJob({ ...context, userId }).catch((error) =>
      context.errorReporter.reportError(error, { functionName: "runDeletionJob" })
    );
  }
}
