export function createMemberReportRepository(store) {
  return {
    createReport: ({ reporter, reported, note, now }) =>
      store.create(`memberReports/${store.createId()}`, {
        reporterUserId: reporter.id,
        reporterName: reporter.fullName,
        reportedUserId: reported.id,
        reportedName: reported.fullName,
        reportedMemberNumber: reported.memberNumber,
        note,
        status: "open",
        createdAt: now
      })
  };
}
