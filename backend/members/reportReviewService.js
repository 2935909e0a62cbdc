import { DomainError } from "@fyraften/domain";
import { requireOtherUser } from "../club/requireOtherUser.js";
import { createAuditRepository } from "../database/repositories/auditRepository.js";
import { createMemberReportRepository } from "../database/repositories/memberReportRepository.js";

export function closeMemberReport({ database, caller, input, now }) {
  return database.runTransaction(async (transaction) => {
    const reports = createMemberReportRepository(transaction);
    const report = await reports.getReport(input.reportId);
    if (!report) throw new DomainError("not_found", `report ${input.reportId} does not exist`);
    requireOtherUser(caller, report.reportedUserId);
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
