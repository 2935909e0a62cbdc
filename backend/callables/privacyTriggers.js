import { createLazyHandler } from "./createLazyHandler.js";

const loadDeletionJob = () => import("../privacy/deletionJob.js");
const loadSweepService = () => import("../privacy/sweepService.js");

const LONG_JOB_OPTIONS = { timeoutSeconds: 540 };

export const privacyTriggers = {
  eraseDeletedAccount: {
    document: "deletionRequests/{userId}",
    options: LONG_JOB_OPTIONS,
    handler: createLazyHandler(loadDeletionJob, "eraseDeletedAccount")
  },
  runSweep: {
    schedule: "every 5 minutes",
    options: LONG_JOB_OPTIONS,
    handler: createLazyHandler(loadSweepService, "runSweep")
  }
};
