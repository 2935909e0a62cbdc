export const FRIENDSHIP_REASONS = {
  member_not_found: "not-found",
  self_target_forbidden: "failed-precondition",
  already_friends: "already-exists",
  friend_request_already_sent: "already-exists",
  friend_request_already_received: "already-exists",
  friend_request_cooldown: "failed-precondition",
  friend_limit_reached: "resource-exhausted",
  other_friend_limit_reached: "resource-exhausted",
  friend_request_limit_reached: "resource-exhausted",
  member_search_limit_reached: "resource-exhausted",
  block_limit_reached: "resource-exhausted",
  member_report_limit_reached: "resource-exhausted"
};
