export const PROFILE_MESSAGES = {
  profile_change_outdated: "This change was withdrawn, replaced or already decided."
};
