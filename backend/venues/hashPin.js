import { computeHmac } from "../auth/computeHmac.js";

/** Includes `venueId`, so two venues with one PIN have different hashes. */
export function hashPin(secret, venueId, pin) {
  return computeHmac(secret, "pin", venueId, pin);
}
