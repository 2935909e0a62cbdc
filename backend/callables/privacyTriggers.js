import { runDeletionJob } from "../privacy/deletionJob.js";
import { runSweep } from "../privacy/sweepService.js";

const LONG_JOB_OPTIONS = { timeoutSeconds: 540 };

export const privacyTriggers = {
  eraseDeletedAccount: {
    document: "deletionRequests/{userId}",
    options: LONG_JOB_OPTIONS,
    handler: (context) => runDeletionJob({ ...context, userId: context.record.userId })
  },
  runSweep: { schedule: "every 5 minutes", options: LONG_JOB_OPTIONS, handler: runSweep }
};
