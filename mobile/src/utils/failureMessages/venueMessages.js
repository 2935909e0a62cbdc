export const VENUE_MESSAGES = {
  already_staff: "That person is already on the staff list.",
  invitation_limit_reached: "That's all the invitations for today. Try again tomorrow.",
  last_staff_member: "A venue needs at least one person. Invite someone else first.",
  partner_request_limit_reached: "That's all the requests for today. Try again tomorrow.",
  partner_request_pending: "You already have a request waiting. The club will answer it soon.",
  staff_limit_reached: "The staff list is full. Remove someone to make room.",
  venue_has_no_staff: "This venue has no staff. Invite a manager, then reactivate it.",
  venue_limit_reached: "That account already runs as many venues as one account can."
};
