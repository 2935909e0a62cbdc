import { DomainError, isEventFull, isEventOpen } from "@fyraften/domain";
import { createAttendeeRepository } from "../database/repositories/attendeeRepository.js";
import { createEventRepository } from "../database/repositories/eventRepository.js";
import { getActiveCaller, getPublicProfile } from "../members/memberProfiles.js";
import { getActiveVenue, getExistingEvent, requireOpenEvent } from "./eventGuards.js";
import { buildGuestPreview, GUEST_PREVIEW_SIZE } from "./guestPreview.js";
import { updateEventGuests } from "./guestUpdateService.js";

/** Returns `{ status }`: going, or null after leaving the guest list or the waiting list. */
export async function setRsvp({ database, caller, input, now }) {
  const { eventId, isAttending } = input;
  if (isAttending) return joinEvent({ database, caller, eventId, canWait: false, now });

  await leaveEvent({ database, eventId, userId: caller.userId, now });
  return { status: null };
}

/** Returns `{ status }`: waiting, or going when the event has room after all. */
export function joinWaitingList({ database, caller, input, now }) {
  return joinEvent({ database, caller, eventId: input.eventId, canWait: true, now });
}

export async function leaveEvent({ database, eventId, userId, now }) {
  const needsGuestUpdate = await database.runTransaction(async (transaction) => {
    const attendees = createAttendeeRepository(transaction);
    const event = await getExistingEvent(transaction, { eventId });
    const status = await attendees.getStatus(eventId, userId);
    if (!status) return event.isGuestUpdatePending;

    // Cancellation has already set the counts to 0.
    if (event.status !== "cancelled") {
      const changes = await getLeaveChanges({ attendees, event, status, userId });
      await createEventRepository(transaction).updateEvent(event, changes);
    }
    await attendees.removeAttendee({ eventId, status, userId });
    return event.waitingCount > 0;
  });
  if (needsGuestUpdate) await updateEventGuests({ database, eventId, now });
}

async function joinEvent({ database, caller, eventId, canWait, now }) {
  const { venueId } = await getExistingEvent(database, { eventId });
  await getActiveVenue(database, venueId);
  await pruneEndedAttendances({ database, userId: caller.userId, now });

  const status = await database.runTransaction((transaction) =>
    addAttendee({ transaction, caller, eventId, canWait, now })
  );
  return { status };
}

// The event is read without a lock and written under a precondition. If each joining member held a
// read lock on it, their writes would wait for each other until the locks timed out.
async function addAttendee({ transaction, caller, eventId, canWait, now }) {
  const { userId } = caller;
  const attendees = createAttendeeRepository(transaction);
  const events = createEventRepository(transaction);
  const member = await getActiveCaller(transaction, caller);
  const currentStatus = await attendees.getStatus(eventId, userId);
  const { event, precondition } = await events.getEventWithPrecondition(eventId);
  const status = getJoinStatus({ event, currentStatus, canWait, now });
  if (status === currentStatus) return status;

  await attendees.addAttendee({ event, status, userId, profile: getPublicProfile(member), now });
  await events.updateEvent(event, getJoinChanges({ event, status, member }), precondition);
  return status;
}

function getJoinStatus({ event, currentStatus, canWait, now }) {
  requireOpenEvent(event, now);
  if (currentStatus === "going" || !isEventFull(event)) return "going";
  if (canWait) return "waiting";
  throw new DomainError(
    "event_full",
    `rsvpCount ${event.rsvpCount} has reached capacity ${event.capacity}`
  );
}

function getJoinChanges({ event, status, member }) {
  if (status === "waiting") return { waitingCount: event.waitingCount + 1 };
  return {
    rsvpCount: event.rsvpCount + 1,
    guestPreview: buildGuestPreview([...event.guestPreview, member])
  };
}

async function getLeaveChanges({ attendees, event, status, userId }) {
  if (status === "waiting") return { waitingCount: event.waitingCount - 1 };

  const isInPreview = event.guestPreview.some((guest) => guest.id === userId);
  const guests = isInPreview
    ? await attendees.listEarliest(event.id, "going", GUEST_PREVIEW_SIZE + 1)
    : event.guestPreview;
  return {
    rsvpCount: event.rsvpCount - 1,
    guestPreview: buildGuestPreview(guests.filter((guest) => guest.id !== userId)),
    isGuestUpdatePending: event.isGuestUpdatePending || event.waitingCount > 0
  };
}

// The phone reads each event in the member's mirror, so ended ones must not accumulate there.
async function pruneEndedAttendances({ database, userId, now }) {
  const attendees = createAttendeeRepository(database);
  const eventIds = await attendees.listMirroredEventIds(userId);
  const events = await createEventRepository(database).getEvents(eventIds);
  const endedIds = eventIds.filter(
    (_, index) => !events[index] || !isEventOpen(events[index], now)
  );
  await Promise.all(endedIds.map((eventId) => attendees.removeMirroredEvent(userId, eventId)));
}
