export const PROFILE_REASONS = { profile_change_outdated: "failed-precondition" };
