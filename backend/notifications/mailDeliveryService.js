import { DAY_MS, MINUTE_MS } from "@fyraften/domain";
import { createMailQueueRepository } from "../database/repositories/mailQueueRepository.js";
import { renderMail } from "./renderMail.js";

// Longer than a send can take. A mail whose sender crashed is available again after it.
const LEASE_DURATION_MS = 2 * MINUTE_MS;
// A misconfigured SMTP server refuses every recipient, so a refusal is not final at once.
const REFUSED_MAIL_RETENTION_MS = 7 * DAY_MS;
const BATCH_SIZE = 15;

/** Sends the queue, longest waiting first, until it is empty or a whole batch fails. */
export async function sendPendingMail(context) {
  const mailQueue = createMailQueueRepository(context.database);
  let outcomes;
  do {
    const batch = await mailQueue.listAvailable(context.now, BATCH_SIZE);
    outcomes = await Promise.all(batch.map((mail) => deliverMail(context, mail.id)));
  } while (outcomes.length === BATCH_SIZE && outcomes.some((outcome) => outcome !== "failed"));
}

/** The trigger for a new mail, which is `context.record`. */
export function sendQueuedMail(context) {
  return deliverMail(context, context.record.id);
}

/** Sends one queued mail unless another sender has it. Returns "sent", "skipped" or "failed". */
export async function deliverMail(context, mailId) {
  const { database, clock, mailSender, getContactEmail, errorReporter } = context;
  const mail = await acquireLease({ database, mailId, now: clock.getNow() });
  if (!mail) return "skipped";

  try {
    await mailSender.sendMail({ to: mail.to, ...renderMail(mail.message, getContactEmail()) });
  } catch (error) {
    await errorReporter.reportError(error, { functionName: "deliverMail" });
    await recordFailure({ database, mailId, error, now: clock.getNow() });
    return "failed";
  }
  await createMailQueueRepository(database).deleteMail(mailId);
  return "sent";
}

function acquireLease({ database, mailId, now }) {
  return database.runTransaction(async (transaction) => {
    const mailQueue = createMailQueueRepository(transaction);
    const mail = await mailQueue.getMail(mailId);
    if (!mail || (mail.isLeased && mail.availableAt > now)) return null;

    await mailQueue.leaseMail(mailId, new Date(now.getTime() + LEASE_DURATION_MS));
    return mail;
  });
}

// A failed mail moves to the end of the queue, so it cannot hold up the others.
function recordFailure({ database, mailId, error, now }) {
  return database.runTransaction(async (transaction) => {
    const mailQueue = createMailQueueRepository(transaction);
    const mail = await mailQueue.getMail(mailId);
    if (!mail) return;

    const isUndeliverable =
      error.isRecipientRefused && now - mail.createdAt > REFUSED_MAIL_RETENTION_MS;
    await (isUndeliverable ? mailQueue.deleteMail(mailId) : mailQueue.releaseMail(mailId, now));
  });
}
