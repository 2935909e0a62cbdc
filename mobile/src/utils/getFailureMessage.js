import { APPLICATION_MESSAGES } from "./failureMessages/applicationMessages";
import { AUTH_MESSAGES } from "./failureMessages/authMessages";
import { CLUB_MESSAGES } from "./failureMessages/clubMessages";
import { EVENT_MESSAGES } from "./failureMessages/eventMessages";
import { FRIENDSHIP_MESSAGES } from "./failureMessages/friendshipMessages";
import { IMAGE_MESSAGES } from "./failureMessages/imageMessages";
import { MEMBER_MESSAGES } from "./failureMessages/memberMessages";
import { OFFER_MESSAGES } from "./failureMessages/offerMessages";
import { PRIVACY_MESSAGES } from "./failureMessages/privacyMessages";
import { PROFILE_MESSAGES } from "./failureMessages/profileMessages";
import { REDEMPTION_MESSAGES } from "./failureMessages/redemptionMessages";
import { REPORT_MESSAGES } from "./failureMessages/reportMessages";
import { VENUE_MESSAGES } from "./failureMessages/venueMessages";

const UNKNOWN_FAILURE_MESSAGE = "Something went wrong. Try again in a moment.";

/** Each value is a sentence, or a function of the refusal's details that returns one. */
export const FAILURE_MESSAGES = {
  offline: "You need a connection for this. Try again when you have signal.",
  timeout: "That took too long. Check your signal and try again.",
  unavailable: "We couldn't reach Fyraften. Check your signal and try again.",
  invalid_input: ({ fieldMessage }) => fieldMessage ?? "Check what you typed and try again.",
  permission_denied: "Your account doesn't have access to this.",
  member_suspended: "Your membership is suspended, so this isn't available.",
  not_found: "This is no longer here. Go back and try again.",
  already_decided: "Already decided. Another reviewer got there first.",
  self_review_forbidden: "This one is about you, so another reviewer has to decide it.",
  ...APPLICATION_MESSAGES,
  ...AUTH_MESSAGES,
  ...CLUB_MESSAGES,
  ...EVENT_MESSAGES,
  ...FRIENDSHIP_MESSAGES,
  ...IMAGE_MESSAGES,
  ...MEMBER_MESSAGES,
  ...OFFER_MESSAGES,
  ...PRIVACY_MESSAGES,
  ...PROFILE_MESSAGES,
  ...REDEMPTION_MESSAGES,
  ...REPORT_MESSAGES,
  ...VENUE_MESSAGES
};

export function getFailureMessage(error) {
  const message = FAILURE_MESSAGES[error.reason] ?? UNKNOWN_FAILURE_MESSAGE;
  return typeof message === "function" ? message(error.details ?? {}) : message;
}
