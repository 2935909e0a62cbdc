export function createMemberReportRepository(store) {
  const listReports = (field, userId) =>
    store.list(store.collection("memberReports").where(field, "==", userId));

  return {
    getReport: (reportId) => store.get(`memberReports/${reportId}`),
    listReportsBy: (userId) => listReports("reporterUserId", userId),
    listReportsAbout: (userId) => listReports("reportedUserId", userId),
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
      }),

    updateReport: (reportId, fields) => store.update(`memberReports/${reportId}`, fields),
    deleteReport: (reportId) => store.delete(`memberReports/${reportId}`)
  };
}
