export const APPLICATION_REASONS = {
  already_member: "failed-precondition",
  application_pending: "failed-precondition",
  applicant_deleted: "failed-precondition"
};
