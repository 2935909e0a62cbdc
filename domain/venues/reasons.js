export const VENUE_REASONS = {
  already_staff: "already-exists",
  invitation_limit_reached: "resource-exhausted",
  last_staff_member: "failed-precondition",
  partner_request_limit_reached: "resource-exhausted",
  partner_request_pending: "already-exists",
  staff_limit_reached: "resource-exhausted",
  venue_has_no_staff: "failed-precondition",
  venue_limit_reached: "resource-exhausted"
};
