import assert from "node:assert/strict";
import { test } from "node:test";
import {
  changeAccess,
  createMember,
  createReviewer
} from "@fyraften/dev/fixtures/accountFixtures.js";
import { createMemberReport } from "@fyraften/dev/fixtures/memberReportFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { eraseMemberReportData } from "./memberReportPersonalData.js";

async function createOpenReport(testContext) {
  const backend = createTestBackend(testContext);
  const reporter = await createMember(backend);
  const reported = await createMember(backend);
  const reportId = await createMemberReport(backend, { reporter, reported });
  return { backend, reporter, reported, reportId };
}

test("a reviewer closes a report", async (t) => {
  const { backend, reportId } = await createOpenReport(t);

  await backend.call("closeMemberReport", await createReviewer(backend), { reportId });

  assert.equal((await backend.database.get(`memberReports/${reportId}`)).status, "closed");
});

test("a reviewer cannot close a report about themselves", async (t) => {
  const { backend, reported, reportId } = await createOpenReport(t);
  await changeAccess(backend, reported, { isReviewer: true });

  await assertRefusal(
    backend.call("closeMemberReport", reported, { reportId }),
    "self_review_forbidden"
  );
});

test("erasing the reported member deletes the report", async (t) => {
  const { backend, reported } = await createOpenReport(t);

  await eraseMemberReportData({ ...backend, userId: reported.userId });

  assert.deepEqual(await backend.listDocuments("memberReports"), []);
});

test("erasing the reporter keeps the report without its sender", async (t) => {
  const { backend, reporter } = await createOpenReport(t);

  await eraseMemberReportData({ ...backend, userId: reporter.userId });

  const [report] = await backend.listDocuments("memberReports");
  assert.deepEqual(
    [report.status, report.reporterUserId, report.reporterName],
    ["open", null, null]
  );
});
