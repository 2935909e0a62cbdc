export const REDEMPTION_MESSAGES = {
  account_mismatch: "This was confirmed from another account. Sign in with that one to send it.",
  already_used_today: "Already used today",
  offer_not_live: "This offer isn't running right now.",
  pin_incorrect: "PIN not recognised",
  pin_locked: "Too many wrong PINs. Try again when the countdown ends.",
  queue_entry_expired: "This waited more than 7 days for signal, so it can't be recorded.",
  // Raised on the phone, by the redemption queue.
  queue_unavailable: "No signal, and this phone has no room to save it. Try again with signal."
};
