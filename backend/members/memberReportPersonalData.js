import { createMemberReportRepository } from "../database/repositories/memberReportRepository.js";

export async function exportMemberReportData({ database, userId }) {
  const reports = await createMemberReportRepository(database).listReportsBy(userId);
  return {
    sentReports: reports.map(({ reportedName, note, status, createdAt }) => ({
      reportedName,
      note,
      status,
      createdAt: createdAt.toISOString()
    }))
  };
}

/** Deletes the reports about the person. A report that they sent stays, without its sender. */
export async function eraseMemberReportData({ database, userId }) {
  const reports = createMemberReportRepository(database);
  const [receivedReports, sentReports] = await Promise.all([
    reports.listReportsAbout(userId),
    reports.listReportsBy(userId)
  ]);

  await database.runBulkWrite((writer) => {
    const reportWrites = createMemberReportRepository(writer);
    for (const { id } of receivedReports) reportWrites.deleteReport(id);
    for (const { id } of sentReports) {
      reportWrites.updateReport(id, { reporterUserId: null, reporterName: null });
    }
  });
}
