export const EVENT_REASONS = {
  event_full: "failed-precondition",
  event_cancelled: "failed-precondition",
  event_ended: "failed-precondition",
  event_venue_inactive: "failed-precondition"
};
