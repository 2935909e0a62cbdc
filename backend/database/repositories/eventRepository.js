import { getRemainingCapacity } from "@fyraften/domain";
import { convertSnapshot } from "../createDatabase.js";

export function createEventRepository(store) {
  return {
    getEvent: (eventId) => store.get(`events/${eventId}`),

    /** Takes no lock. Pass `precondition` to updateEvent, which then fails if `event` is stale. */
    async getEventWithPrecondition(eventId) {
      const snapshot = await store.getUnlockedSnapshot(`events/${eventId}`);
      return {
        event: convertSnapshot(snapshot),
        precondition: { lastUpdateTime: snapshot.updateTime }
      };
    },

    getEvents: (eventIds) => store.getAll(eventIds.map((eventId) => `events/${eventId}`)),

    listUpcomingEvents: (venueId, now) =>
      store.list(
        store.collection("events").where("venueId", "==", venueId).where("endsAt", ">", now)
      ),

    listWithPendingGuestUpdate: () =>
      store.list(store.collection("events").where("isGuestUpdatePending", "==", true)),

    createEvent: (eventId, fields, now) =>
      store.create(`events/${eventId}`, {
        ...fields,
        status: "published",
        rsvpCount: 0,
        remainingCapacity: fields.capacity,
        waitingCount: 0,
        guestPreview: [],
        scheduleVersion: 0,
        isGuestUpdatePending: false,
        cancellationNote: null,
        createdAt: now
      }),

    updateVenueName: (eventId, venueName) => store.update(`events/${eventId}`, { venueName }),

    /** `event` is the record as read in this transaction, or together with `precondition`. */
    updateEvent: (event, changes, precondition = { exists: true }) =>
      store.update(
        `events/${event.id}`,
        { ...changes, remainingCapacity: getRemainingCapacity({ ...event, ...changes }) },
        precondition
      )
  };
}
