import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@fyraften/domain";
import { formatCount } from "../textFormats";

const ATTEMPTS_EXHAUSTED_MESSAGE = "Too many wrong tries for this code. Ask for a new one.";

export const AUTH_MESSAGES = {
  code_incorrect: ({ remainingAttemptCount = 1 }) =>
    remainingAttemptCount === 0
      ? ATTEMPTS_EXHAUSTED_MESSAGE
      : `That code isn't right. ${formatCount(remainingAttemptCount, "try", "tries")} left.`,
  code_expired: "That code has expired. Ask for a new one.",
  code_attempts_exhausted: ATTEMPTS_EXHAUSTED_MESSAGE,
  code_requested_too_soon: ({ retryAfterMs }) =>
    `We've only just sent a code. Ask again in ${formatDelay(retryAfterMs)}.`,
  code_request_limit_reached: ({ retryAfterMs }) =>
    `That's a lot of codes. Try again in ${formatDelay(retryAfterMs)}.`,
  code_failure_limit_reached: ({ retryAfterMs }) =>
    `Too many wrong codes for this address. Try again in ${formatDelay(retryAfterMs)}.`,
  code_not_sent: "We couldn't send the e-mail. Check the address, or try again in a moment.",
  account_deletion_pending:
    "We're still deleting this address's earlier account. Try again in a few minutes.",
  email_in_use: "Another Fyraften account uses this address. Go back and choose a different one."
};

function formatDelay(delayMs = MINUTE_MS) {
  if (delayMs < MINUTE_MS) return formatCount(Math.ceil(delayMs / SECOND_MS), "second");
  if (delayMs < HOUR_MS) return formatCount(Math.ceil(delayMs / MINUTE_MS), "minute");
  return formatCount(Math.ceil(delayMs / HOUR_MS), "hour");
}
