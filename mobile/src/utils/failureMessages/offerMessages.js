export const OFFER_MESSAGES = {
  offer_limit_reached: "You can publish 50 offers at a time. Pause one first.",
  offer_pin_required: "Set a PIN before you publish. Staff need it to confirm a discount.",
  offer_taken_down: "The club took this offer down. Edit it before you publish it again."
};
