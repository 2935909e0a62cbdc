import { createMembersInBulk } from "@fyraften/dev/fixtures/bulkMemberFixtures.js";
import { createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { createTestBackend } from "./createTestBackend.js";

/** Returns a backend with one event, its `guests`, `waiting` members and `others`, and actions. */
export async function createEventScenario(
  testContext,
  { guestCount = 0, waitingCount = 0, otherCount = 0, ...eventFields } = {}
) {
  const backend = createTestBackend(testContext);
  const venue = await createVenue(backend);
  const others = await createMembersInBulk(backend, guestCount + waitingCount + otherCount);
  const guests = others.splice(0, guestCount);
  const waiting = others.splice(0, waitingCount);
  const event = await createEvent(backend, venue, { guests, waiting, ...eventFields });
  const { eventId } = event;

  return {
    backend,
    venue,
    event,
    guests,
    waiting,
    others,
    setRsvp: (member, isAttending) => backend.call("rsvp", member, { eventId, isAttending }),
    editEvent: (changes) => backend.call("saveEvent", venue.staff, { ...event, ...changes }),
    cancelEvent: (caller = venue.staff, note) =>
      backend.call("cancelEvent", caller, { venueId: venue.venueId, eventId, note }),
    getStoredEvent: () => backend.database.get(`events/${eventId}`),
    listGuestIds: async () =>
      (await backend.listDocuments(`events/${eventId}/rsvps`)).map(({ id }) => id),
    getMirror: async ({ userId }) =>
      (await backend.database.get(`eventAttendances/${userId}`)).statusByEventId,
    listRecipients: async (subjectPrefix) =>
      (await backend.listDocuments("mailQueue"))
        .filter(({ message }) => message.subject.startsWith(subjectPrefix))
        .map(({ to }) => to)
  };
}
