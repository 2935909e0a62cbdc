import { isDeepStrictEqual } from "node:util";
import { createAttendeeRepository } from "../database/repositories/attendeeRepository.js";
import { createEventRepository } from "../database/repositories/eventRepository.js";
import { findActiveMember, getPublicProfile } from "../members/memberProfiles.js";
import { buildGuestPreview } from "./guestPreview.js";
import { leaveEvent } from "./rsvpService.js";

/**
 * Copies the profile to each of the member's RSVPs. A suspended member leaves every event. Past
 * events are included, because members can still read their guest lists.
 */
export async function syncAttendeeCopies({ database, userId, now }) {
  const member = await findActiveMember(database, userId);
  if (!member) return leaveAllEvents({ database, userId, now });

  const attendees = await createAttendeeRepository(database).listByMember(userId);
  const outdatedAttendees = attendees.filter(
    (attendee) => !isDeepStrictEqual(getPublicProfile(attendee), getPublicProfile(member))
  );
  for (const { eventId } of outdatedAttendees) {
    await copyProfile({ database, eventId, userId });
  }
}

/** Copies the profile to the RSVPs in the member's attendance mirror, which a join prunes. */
export async function syncCurrentAttendeeCopies({ database, userId }) {
  for (const eventId of await createAttendeeRepository(database).listMirroredEventIds(userId)) {
    await copyProfile({ database, eventId, userId });
  }
}

export async function leaveAllEvents({ database, userId, now }) {
  for (const { eventId } of await createAttendeeRepository(database).listByMember(userId)) {
    await leaveEvent({ database, eventId, userId, now });
  }
}

function copyProfile({ database, eventId, userId }) {
  return database.runTransaction(async (transaction) => {
    const attendees = createAttendeeRepository(transaction);
    const events = createEventRepository(transaction);
    const member = await findActiveMember(transaction, userId);
    const status = await attendees.getStatus(eventId, userId);
    const event = await events.getEvent(eventId);
    if (!member || !status) return;

    await attendees.updateAttendee({ eventId, status, userId }, getPublicProfile(member));
    const previewGuests = event.guestPreview.map((guest) => (guest.id === userId ? member : guest));
    await events.updateEvent(event, { guestPreview: buildGuestPreview(previewGuests) });
  });
}
