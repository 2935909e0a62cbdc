export const MEMBER_MESSAGES = {
  already_suspended: "This member is already suspended.",
  not_suspended: "This member is already active."
};
