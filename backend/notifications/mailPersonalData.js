import { createMailQueueRepository } from "../database/repositories/mailQueueRepository.js";

export async function exportMailData({ database, userId }) {
  const mails = await createMailQueueRepository(database).listByUser(userId);
  return {
    unsentMail: mails.map(({ to, message, createdAt }) => ({
      to,
      ...message,
      createdAt: createdAt.toISOString()
    }))
  };
}

export function eraseMailData({ database, userId }) {
  return database.runBulkWrite(async (writer) => {
    const mailQueue = createMailQueueRepository(writer);
    for (const { id } of await mailQueue.listByUser(userId)) mailQueue.deleteMail(id);
  });
}
