import { createMailQueueRepository } from "../database/repositories/mailQueueRepository.js";

/** Queues one copy of `message` for each of `recipients`, which are user records. */
export async function enqueueMailToAll(transaction, { recipients, message, now }) {
  const mailQueue = createMailQueueRepository(transaction);
  for (const recipient of recipients) await mailQueue.enqueueMail({ recipient, message, now });
}
