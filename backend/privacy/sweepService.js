import { deleteRejectedProofs } from "../applications/proofRetentionService.js";
import { deleteExpiredChallenges } from "../auth/deleteExpiredChallenges.js";
import { finishGuestUpdates } from "../events/guestUpdateService.js";
import { deleteUnusedImages } from "../images/deleteUnusedImages.js";
import { finishMemberCopies } from "../members/memberCopiesService.js";
import { sendPendingMail } from "../notifications/mailDeliveryService.js";
import { finishStuckDeletions } from "./deletionJob.js";

// Deletions come first, so that no queued mail goes to a person whose account is deleted.
const SWEEP_STEPS = [
  finishStuckDeletions,
  finishMemberCopies,
  finishGuestUpdates,
  sendPendingMail,
  deleteExpiredChallenges,
  deleteRejectedProofs,
  deleteUnusedImages
];

/** Finishes what triggers left undone and removes expired data. Each step runs if another fails. */
export async function runSweep(context) {
  for (const runStep of SWEEP_STEPS) {
    await runStep(context).catch((error) =>
      context.errorReporter.reportError(error, { functionName: runStep.name })
    );
  }
}
