import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { join } from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { createTestBackend } from "@fyraften/backend/tests/createTestBackend.js";
import { createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";

const SCRIPT_PATH = join(import.meta.dirname, "createFirstReviewer.js");

// The child process inherits the emulator addresses that createTestBackend puts in process.env.
function runScript({ projectId }, email) {
  return promisify(execFile)(process.execPath, [
    SCRIPT_PATH,
    "--project",
    projectId,
    "--email",
    email
  ]);
}

test("the command gives an address a reviewer's access", async (t) => {
  const backend = createTestBackend(t);

  await runScript(backend, "Anna@Example.com");

  const [user] = await backend.listDocuments("users");
  const { reviewers } = await backend.call("listReviewers", { userId: user.id });
  assert.deepEqual(
    reviewers.map(({ email }) => email),
    ["anna@example.com"]
  );
});

test("the command refuses a project that has a reviewer", async (t) => {
  const backend = createTestBackend(t);
  await createReviewer(backend);

  await assert.rejects(runScript(backend, "anna@example.com"), {
    code: 1,
    stderr: /reviewer count is 1/
  });
});
