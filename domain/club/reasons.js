export const CLUB_REASONS = {
  already_reviewer: "already-exists",
  last_reviewer: "failed-precondition"
};
