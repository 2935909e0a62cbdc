export const EVENT_KIND_LABELS = { tasting: "Tasting", talk: "Talk", party: "Party" };

export const EVENT_KINDS = Object.keys(EVENT_KIND_LABELS);

/** Returns null for an event without a capacity. */
export function getRemainingCapacity({ capacity, rsvpCount }) {
  return capacity === null ? null : Math.max(capacity - rsvpCount, 0);
}

/** Capacity that frees up while members wait is reserved for them, so the event stays full. */
export function isEventFull(event) {
  return event.waitingCount > 0 || getRemainingCapacity(event) === 0;
}

/** Returns cancelled, ended, running or upcoming. Instants are Dates or ISO strings. */
export function getEventPhase({ status, startsAt, endsAt }, now) {
  if (status === "cancelled") return "cancelled";
  if (new Date(endsAt) <= now) return "ended";
  return new Date(startsAt) <= now ? "running" : "upcoming";
}

export function isEventOpen(event, now) {
  return ["upcoming", "running"].includes(getEventPhase(event, now));
}
