export const REDEMPTION_REASONS = {
  account_mismatch: "permission-denied",
  already_used_today: "already-exists",
  offer_not_live: "failed-precondition",
  pin_incorrect: "permission-denied",
  pin_locked: "resource-exhausted",
  queue_entry_expired: "failed-precondition"
};
