import { FieldValue } from "firebase-admin/firestore";

// Members can read `rsvps`. Nobody can read `waitingList`.
const COLLECTION_NAMES = { going: "rsvps", waiting: "waitingList" };
const ATTENDANCE_STATUSES = Object.keys(COLLECTION_NAMES);

/**
 * An attendee is a member whose `status` for an event is going or waiting. Each is mirrored in
 * `eventAttendances/{userId}`, so that the events list reads one document instead of every RSVP.
 */
export function createAttendeeRepository(store) {
  const getCollection = (eventId, status) =>
    store.collection(`events/${eventId}/${COLLECTION_NAMES[status]}`);

  function mirrorStatus(userId, eventId, status) {
    return store.merge(`eventAttendances/${userId}`, { statusByEventId: { [eventId]: status } });
  }

  return {
    /** Returns going, waiting or null. */
    async getStatus(eventId, userId) {
      const records = await store.getAll(
        ATTENDANCE_STATUSES.map((status) => getPath({ eventId, status, userId }))
      );
      return ATTENDANCE_STATUSES.find((_, index) => records[index]) ?? null;
    },

    listEarliest: (eventId, status, limit) =>
      store.list(getCollection(eventId, status).orderBy("createdAt").limit(limit)),

    listAny: (eventId, status, limit) => store.list(getCollection(eventId, status).limit(limit)),

    listGuestsBelowVersion: (eventId, scheduleVersion, limit) =>
      store.list(
        getCollection(eventId, "going").where("scheduleVersion", "<", scheduleVersion).limit(limit)
      ),

    async listByMember(userId) {
      const lists = await Promise.all(
        ATTENDANCE_STATUSES.map(async (status) => {
          const group = store.collectionGroup(COLLECTION_NAMES[status]);
          const records = await store.list(group.where("memberUserId", "==", userId));
          return records.map((record) => ({ ...record, status }));
        })
      );
      return lists.flat();
    },

    async addAttendee({ event, status, userId, profile, now }) {
      await store.set(getPath({ eventId: event.id, status, userId }), {
        eventId: event.id,
        memberUserId: userId,
        ...profile,
        scheduleVersion: event.scheduleVersion,
        createdAt: now
      });
      await mirrorStatus(userId, event.id, status);
    },

    updateAttendee: (attendee, fields) => store.update(getPath(attendee), fields),

    async removeAttendee(attendee) {
      await store.delete(getPath(attendee));
      await mirrorStatus(attendee.userId, attendee.eventId, FieldValue.delete());
    },

    async listMirroredEventIds(userId) {
      return Object.keys((await store.get(`eventAttendances/${userId}`))?.statusByEventId ?? {});
    },

    removeMirroredEvent: (userId, eventId) => mirrorStatus(userId, eventId, FieldValue.delete()),

    deleteMirror: (userId) => store.delete(`eventAttendances/${userId}`)
  };
}

function getPath({ eventId, status, userId }) {
  return `events/${eventId}/${COLLECTION_NAMES[status]}/${userId}`;
}
