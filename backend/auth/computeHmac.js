import { createHmac, timingSafeEqual } from "node:crypto";

/** Returns the hex HMAC of `parts`. The first part names the use, so two uses never collide. */
export function computeHmac(secret, ...parts) {
  return createHmac("sha256", secret).update(JSON.stringify(parts)).digest("hex");
}

export function isSameHmac(actual, expected) {
  return timingSafeEqual(Buffer.from(actual, "hex"), Buffer.from(expected, "hex"));
}
