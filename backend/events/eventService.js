import { createInvalidInputError } from "@fyraften/domain";
import { createAuditRepository } from "../database/repositories/auditRepository.js";
import { createEventRepository } from "../database/repositories/eventRepository.js";
import { enqueueMailToAll } from "../notifications/enqueueMailToAll.js";
import { listStaffUsers } from "../venues/listStaffUsers.js";
import { getActiveVenue, getExistingEvent, requireOpenEvent } from "./eventGuards.js";
import { buildTakedownMessage } from "./eventMessages.js";
import { updateEventGuests } from "./guestUpdateService.js";

export async function saveEvent({ database, input, now }) {
  const { eventId: existingEventId, clientId, ...inputFields } = input;
  const eventId = existingEventId ?? clientId ?? database.createId();
  const venue = await getActiveVenue(database, input.venueId);
  const fields = {
    ...inputFields,
    venueName: venue.name,
    startsAt: new Date(input.startsAt),
    endsAt: new Date(input.endsAt)
  };

  await database.runTransaction(async (transaction) => {
    const events = createEventRepository(transaction);
    const isNew = !existingEventId && !(await events.getEvent(eventId));
    if (isNew) {
      requireFutureInstant(fields, "startsAt", now);
      return events.createEvent(eventId, fields, now);
    }
    const event = await getExistingEvent(transaction, { eventId, venueId: venue.id });
    return events.updateEvent(event, getEventChanges(event, fields, now));
  });

  await updateEventGuests({ database, eventId, now });
  return { eventId };
}

/** A reviewer who is not the venue's staff takes the event down, and the staff are told. */
export async function cancelEvent({ database, caller, input, now }) {
  const { venueId, eventId } = input;
  const note = input.note || null;
  const isTakeDown = !caller.venueIds.includes(venueId);

  await database.runTransaction(async (transaction) => {
    const event = await getExistingEvent(transaction, input);
    if (event.status === "cancelled") return;
    requireOpenEvent(event, now);
    const recipients = isTakeDown ? await listStaffUsers(transaction, venueId) : [];

    await createEventRepository(transaction).updateEvent(event, {
      status: "cancelled",
      cancellationNote: isTakeDown ? null : note,
      rsvpCount: 0,
      waitingCount: 0,
      guestPreview: [],
      isGuestUpdatePending: true
    });
    if (!isTakeDown) return;

    const message = buildTakedownMessage(event, note);
    await enqueueMailToAll(transaction, { recipients, message, now });
    await createAuditRepository(transaction).addEntry({
      action: "event_takedown",
      caller,
      targetName: event.title,
      venueId,
      note,
      now
    });
  });

  await updateEventGuests({ database, eventId, now });
  return { eventId };
}

function getEventChanges(event, fields, now) {
  requireOpenEvent(event, now);
  if (fields.capacity !== null && fields.capacity < event.rsvpCount) {
    throw createInvalidInputError(
      "capacity",
      `${event.rsvpCount} are already going, so enter at least ${event.rsvpCount}.`
    );
  }
  // A running event keeps its start in the past, so only a changed instant is checked.
  const changedInstantFields = ["startsAt", "endsAt"].filter(
    (field) => fields[field].getTime() !== event[field].getTime()
  );
  for (const field of changedInstantFields) requireFutureInstant(fields, field, now);

  return {
    ...fields,
    scheduleVersion: event.scheduleVersion + (changedInstantFields.length > 0 ? 1 : 0),
    isGuestUpdatePending: true
  };
}

function requireFutureInstant(fields, field, now) {
  if (fields[field] > now) return;
  throw createInvalidInputError(field, "That time has passed. Choose a later one.");
}
