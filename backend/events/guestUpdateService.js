import { getRemainingCapacity, isEventOpen } from "@fyraften/domain";
import { createAttendeeRepository } from "../database/repositories/attendeeRepository.js";
import { createEventRepository } from "../database/repositories/eventRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { getPublicProfile } from "../members/memberProfiles.js";
import { enqueueMailToAll } from "../notifications/enqueueMailToAll.js";
import {
  buildCancellationMessage,
  buildPromotionMessage,
  buildRescheduleMessage
} from "./eventMessages.js";
import { buildGuestPreview } from "./guestPreview.js";

const BATCH_SIZE = 80;

/**
 * Applies an event's latest change to its attendees while `isGuestUpdatePending` is set. Each batch
 * is one transaction with its mail, so a restart neither skips a member nor mails one twice.
 */
export async function updateEventGuests({ database, eventId, now }) {
  let isPending = true;
  while (isPending) {
    isPending = await database.runTransaction(async (transaction) => {
      const events = createEventRepository(transaction);
      const event = await events.getEvent(eventId);
      if (!event.isGuestUpdatePending) return false;

      const processedCount = await processBatch({ transaction, event, now });
      if (processedCount === 0) await events.updateEvent(event, { isGuestUpdatePending: false });
      return processedCount > 0;
    });
  }
}

/** The sweep step that resumes guest updates which a crash interrupted. */
export async function finishGuestUpdates({ database, now }) {
  for (const event of await createEventRepository(database).listWithPendingGuestUpdate()) {
    await updateEventGuests({ database, eventId: event.id, now });
  }
}

// Each step returns the number of attendees that it processed, and writes nothing if that is 0.
async function processBatch(context) {
  if (context.event.status === "cancelled") {
    return (await removeAttendees(context, "going")) || removeAttendees(context, "waiting");
  }
  if (!isEventOpen(context.event, context.now)) return 0;
  return (await notifyRescheduledGuests(context)) || promoteWaitingMembers(context);
}

async function removeAttendees({ transaction, event, now }, status) {
  const attendees = createAttendeeRepository(transaction);
  const batch = await attendees.listAny(event.id, status, BATCH_SIZE);

  await enqueueMails({ transaction, batch, message: buildCancellationMessage(event), now });
  for (const { id: userId } of batch) {
    await attendees.removeAttendee({ eventId: event.id, status, userId });
  }
  return batch.length;
}

async function notifyRescheduledGuests({ transaction, event, now }) {
  const { id: eventId, scheduleVersion } = event;
  const attendees = createAttendeeRepository(transaction);
  const batch = await attendees.listGuestsBelowVersion(eventId, scheduleVersion, BATCH_SIZE);

  await enqueueMails({ transaction, batch, message: buildRescheduleMessage(event), now });
  for (const { id: userId } of batch) {
    await attendees.updateAttendee({ eventId, status: "going", userId }, { scheduleVersion });
  }
  return batch.length;
}

async function promoteWaitingMembers({ transaction, event, now }) {
  const limit = Math.min(getRemainingCapacity(event) ?? Infinity, event.waitingCount, BATCH_SIZE);
  if (limit === 0) return 0;
  const attendees = createAttendeeRepository(transaction);
  const batch = await attendees.listEarliest(event.id, "waiting", limit);

  await enqueueMails({ transaction, batch, message: buildPromotionMessage(event), now });
  for (const attendee of batch) {
    const userId = attendee.id;
    const profile = getPublicProfile(attendee);
    await attendees.removeAttendee({ eventId: event.id, status: "waiting", userId });
    await attendees.addAttendee({ event, status: "going", userId, profile, now });
  }
  await createEventRepository(transaction).updateEvent(event, {
    rsvpCount: event.rsvpCount + batch.length,
    waitingCount: event.waitingCount - batch.length,
    guestPreview: buildGuestPreview([...event.guestPreview, ...batch])
  });
  return batch.length;
}

async function enqueueMails({ transaction, batch, message, now }) {
  const users = await createUserRepository(transaction).getUsers(batch.map(({ id }) => id));
  await enqueueMailToAll(transaction, { recipients: users.filter(Boolean), message, now });
}
