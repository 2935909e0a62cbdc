import { getRemainingCapacity } from "@fyraften/domain";

export function createEventRepository(store) {
  return {
    getEvent: (eventId) => store.get(`events/${eventId}`),

    getEvents: (eventIds) => store.getAll(eventIds.map((eventId) => `events/${eventId}`)),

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

    /** `event` is the record as read in this transaction. */
    updateEvent: (event, changes) =>
      store.update(`events/${event.id}`, {
        ...changes,
        remainingCapacity: getRemainingCapacity({ ...event, ...changes })
      })
  };
}
