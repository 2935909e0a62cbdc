export const APPLICATION_MESSAGES = {
  already_member: "You're already a member, so there's no need to apply.",
  application_pending: "We already have your application. We'll e-mail you when it's decided.",
  applicant_deleted: "This person asked us to delete their data, so there's nothing to decide."
};
