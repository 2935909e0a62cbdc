export const AUTH_REASONS = {
  code_incorrect: "permission-denied",
  code_expired: "failed-precondition",
  code_attempts_exhausted: "failed-precondition",
  code_requested_too_soon: "resource-exhausted",
  code_request_limit_reached: "resource-exhausted",
  code_failure_limit_reached: "resource-exhausted",
  code_not_sent: "unavailable",
  account_deletion_pending: "failed-precondition",
  email_in_use: "already-exists"
};
