const REFUSAL_EXPLANATIONS = {
  already_used_today: "You had already used this offer that day.",
  member_suspended: "Your membership was suspended at the time.",
  not_found: "The offer no longer exists.",
  offer_not_live: "The offer wasn't running at the time.",
  pin_incorrect: "The PIN wasn't recognised.",
  queue_entry_expired: "It waited more than 7 days for signal."
};

/** Says, after the fact, why a queued entry was refused with `reason`. */
export function getRefusalExplanation(reason) {
  return REFUSAL_EXPLANATIONS[reason] ?? "It couldn't be accepted.";
}
