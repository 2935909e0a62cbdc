export function createReportReviewRepository(store) {
  const listReports = (field, userId) =>
    store.list(store.collection("memberReports").where(field, "==", userId));

  return {
    getReport: (reportId) => store.get(`memberReports/${reportId}`),
    listReportsBy: (userId) => listReports("reporterUserId", userId),
    listReportsAbout: (userId) => listReports("reportedUserId", userId),
    updateReport: (reportId, fields) => store.update(`memberReports/${reportId}`, fields),
    deleteReport: (reportId) => store.delete(`memberReports/${reportId}`)
  };
}
