import { createAuditRepository } from "../database/repositories/auditRepository.js";

const ERASE_BATCH_SIZE = 500;

export async function exportAuditData({ database, userId }) {
  const entries = await createAuditRepository(database).listEntriesAbout(userId);
  return {
    clubDecisions: entries
      .sort((a, b) => a.createdAt - b.createdAt)
      .map(({ action, note, createdAt }) => ({ action, note, createdAt: createdAt.toISOString() }))
  };
}

/** Keeps each entry's action and time, and removes the person as its target or its reviewer. */
export async function eraseAuditData({ database, userId }) {
  const audit = createAuditRepository(database);
  await updateEntries(database, await audit.listEntriesAbout(userId), {
    targetUserId: null,
    targetName: null,
    note: null
  });

  let entries;
  do {
    entries = await audit.listEntriesBy(userId, ERASE_BATCH_SIZE);
    await updateEntries(database, entries, { reviewerUserId: null, reviewerEmail: null });
  } while (entries.length === ERASE_BATCH_SIZE);
}

function updateEntries(database, entries, fields) {
  return database.runBulkWrite((writer) => {
    for (const { id } of entries) createAuditRepository(writer).updateEntry(id, fields);
  });
}
