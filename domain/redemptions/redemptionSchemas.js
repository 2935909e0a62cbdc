import * as v from "valibot";
import { idSchema } from "../common/commonSchemas.js";
import { DAY_MS } from "../time/durations.js";
import { pinSchema } from "../venues/pinSchemas.js";

export const MAX_QUEUE_DURATION_MS = 7 * DAY_MS;
// An older entry is still valid input: its first request may have been recorded.
export const MAX_REPORTED_QUEUE_DURATION_MS = 3650 * DAY_MS;

export const verifyPinSchema = v.object({ venueId: idSchema, pin: pinSchema });

export const recordRedemptionSchema = v.object({
  clientId: idSchema,
  venueId: idSchema,
  offerId: idSchema,
  pin: pinSchema,
  queueDurationMs: v.nullish(
    v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_REPORTED_QUEUE_DURATION_MS))
  ),
  // The account that confirmed. The call is refused when another account's token carries it.
  memberUserId: v.nullish(idSchema)
});

/** Whether a recordRedemption `input` comes from the phone's offline queue. */
export function isQueuedRedemption(input) {
  return typeof input.queueDurationMs === "number";
}
