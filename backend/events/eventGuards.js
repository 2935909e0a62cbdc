import { DomainError, getEventPhase } from "@fyraften/domain";
import { createEventRepository } from "../database/repositories/eventRepository.js";
import { createVenueRepository } from "../database/repositories/venueRepository.js";

/** With `venueId`, another venue's event counts as missing. */
export async function getExistingEvent(store, { eventId, venueId }) {
  const event = await createEventRepository(store).getEvent(eventId);
  if (event && (!venueId || event.venueId === venueId)) return event;
  throw new DomainError("not_found", `event ${eventId} does not exist`);
}

export function requireOpenEvent(event, now) {
  const phase = getEventPhase(event, now);
  if (phase === "cancelled") throw new DomainError("event_cancelled", "status is cancelled");
  if (phase === "ended") {
    throw new DomainError("event_ended", `endsAt ${event.endsAt.toISOString()} has passed`);
  }
}

export async function getActiveVenue(store, venueId) {
  const venue = await createVenueRepository(store).getVenue(venueId);
  if (venue?.active) return venue;
  throw new DomainError("event_venue_inactive", `venue ${venueId} is not active`);
}
