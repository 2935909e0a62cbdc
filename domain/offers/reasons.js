export const OFFER_REASONS = {
  offer_limit_reached: "resource-exhausted",
  offer_pin_required: "failed-precondition",
  offer_taken_down: "failed-precondition"
};
