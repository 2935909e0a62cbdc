export const MEMBER_REASONS = {
  already_suspended: "failed-precondition",
  not_suspended: "failed-precondition"
};
