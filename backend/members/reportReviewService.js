import { DomainError } from "@fyraften/domain";
import { createAuditRepository } from "../database/repositories/auditRepository.js";
import { createReportReviewRepository } from "../database/repositories/reportReviewRepository.js";

export function closeMemberReport({ database, caller, input, now }) {
  return database.runTransaction(async (transaction) => {
    const reports = createReportReviewRepository(transaction);
    const report = await reports.getReport(input.reportId);
    if (!report) throw new DomainError("not_found", `report ${input.reportId} does not exist`);
    if (report.reportedUserId === caller.userId) {
      throw new DomainError("self_review_forbidden", "reportedUserId is the caller's own userId");
    }
    if (report.status !== "open") {
      throw new DomainError("already_decided", `status is ${report.status}, expected open`);
    }

    await reports.updateReport(report.id, { status: "closed", closedAt: now });
    await createAuditRepository(transaction).addEntry({
      action: "report_closed",
      caller,
      targetName: report.reportedName,
      targetUserId: report.reportedUserId,
      now
    });
  });
}
