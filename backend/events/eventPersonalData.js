import { createAttendeeRepository } from "../database/repositories/attendeeRepository.js";
import { createEventRepository } from "../database/repositories/eventRepository.js";
import { leaveAllEvents } from "./attendeeCopiesService.js";

export async function exportEventData({ database, userId }) {
  const attendances = await createAttendeeRepository(database).listByMember(userId);
  const events = await createEventRepository(database).getEvents(
    attendances.map(({ eventId }) => eventId)
  );
  const entries = attendances.map(({ status, createdAt }, index) => ({
    title: events[index].title,
    venueName: events[index].venueName,
    startsAt: events[index].startsAt.toISOString(),
    status,
    joinedAt: createdAt.toISOString()
  }));
  return { events: entries };
}

/** Frees the member's capacity for the waiting list. */
export async function eraseEventData({ database, userId, now }) {
  await leaveAllEvents({ database, userId, now });
  await createAttendeeRepository(database).deleteMirror(userId);
}
