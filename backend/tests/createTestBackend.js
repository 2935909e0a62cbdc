import { randomUUID } from "node:crypto";
import { createLocalBackend } from "@fyraften/dev/backend/createLocalBackend.js";
import { createDevClock } from "@fyraften/dev/createDevClock.js";
import { TEST_START_INSTANT } from "@fyraften/dev/devSettings.js";
import { assertQueriesAreIndexed } from "../../database/tests/assertQueriesAreIndexed.js";

/**
 * Returns a local backend on an empty emulator project of its own, for one test. Triggers do not
 * fire there. When the test ends, its queries are checked against firestore.indexes.json.
 */
export function createTestBackend(testContext, { now = TEST_START_INSTANT, ...overrides } = {}) {
  const sentMessages = [];
  const clock = createDevClock();
  clock.setNow(now);

  const backend = createLocalBackend({
    projectId: `demo-test-${randomUUID().slice(0, 8)}`,
    clock,
    mailSender: { sendMail: async (message) => void sentMessages.push(message) },
    ...overrides
  });

  testContext.after(async () => {
    await backend.close();
    await assertQueriesAreIndexed(backend.projectId);
  });

  return {
    ...backend,
    sentMessages,
    listDocuments: (path) => backend.database.list(backend.database.collection(path))
  };
}
