export const CLUB_MESSAGES = {
  already_reviewer: "That person is already a reviewer.",
  last_reviewer: "The club needs at least one reviewer. Add another on the Club tab first."
};
