import { RedactionScreen } from "../../screens/applicant/redaction/RedactionScreen";
import { ResubmissionScreen } from "../../screens/applicant/ResubmissionScreen";
import { ApplicationReviewScreen } from "../../screens/reviewer/applications/ApplicationReviewScreen";

export const APPLICANT_STACK = {
  Resubmission: { component: ResubmissionScreen },
  // Swipe-back would take over a drag that draws a box.
  Redaction: { component: RedactionScreen, options: { gestureEnabled: false } }
};

export const APPLICATION_REVIEW_STACK = {
  ApplicationReview: { component: ApplicationReviewScreen }
};
