export const EVENT_MESSAGES = {
  event_full: "Event full",
  event_cancelled: "This event has been cancelled.",
  event_ended: "This event has ended.",
  event_venue_inactive: "This venue isn't an active partner right now, so its events are on hold."
};
