import { createAuditRepository } from "../database/repositories/auditRepository.js";
import { createMailQueueRepository } from "../database/repositories/mailQueueRepository.js";

/** Mails `message` to `user`, and adds the audit `entry` of a reviewer's decision about that user. */
export async function recordDecision(transaction, { user, message, now, ...entry }) {
  await createMailQueueRepository(transaction).enqueueMail({ recipient: user, message, now });
  await createAuditRepository(transaction).addEntry({ ...entry, targetUserId: user.id, now });
}
