import { APPLICATION_REASONS } from "../applications/reasons.js";
import { AUTH_REASONS } from "../auth/reasons.js";
import { CLUB_REASONS } from "../club/reasons.js";
import { EVENT_REASONS } from "../events/reasons.js";
import { FRIENDSHIP_REASONS } from "../friendships/reasons.js";
import { IMAGE_REASONS } from "../images/reasons.js";
import { MEMBER_REASONS } from "../members/reasons.js";
import { OFFER_REASONS } from "../offers/reasons.js";
import { PRIVACY_REASONS } from "../privacy/reasons.js";
import { PROFILE_REASONS } from "../profiles/reasons.js";
import { REDEMPTION_REASONS } from "../redemptions/reasons.js";
import { REPORT_REASONS } from "../reports/reasons.js";
import { VENUE_REASONS } from "../venues/reasons.js";

/** Maps every refusal reason to the HttpsError code that carries it. */
export const REASONS = {
  invalid_input: "invalid-argument",
  permission_denied: "permission-denied",
  member_suspended: "permission-denied",
  not_found: "not-found",
  already_decided: "failed-precondition",
  self_review_forbidden: "permission-denied",
  ...APPLICATION_REASONS,
  ...AUTH_REASONS,
  ...CLUB_REASONS,
  ...EVENT_REASONS,
  ...FRIENDSHIP_REASONS,
  ...IMAGE_REASONS,
  ...MEMBER_REASONS,
  ...OFFER_REASONS,
  ...PRIVACY_REASONS,
  ...PROFILE_REASONS,
  ...REDEMPTION_REASONS,
  ...REPORT_REASONS,
  ...VENUE_REASONS
};
