import assert from "node:assert/strict";
import { test } from "node:test";
import { addGuestsInBulk } from "@fyraften/dev/fixtures/bulkMemberFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createEventScenario } from "../tests/createEventScenario.js";
import { finishGuestUpdates } from "./guestUpdateService.js";

const FULL_EVENT = { capacity: 1, guestCount: 1, waitingCount: 2 };

test("freed capacity goes to the first waiting member", async (t) => {
  const { event, guests, waiting, setRsvp, listGuestIds, getMirror } = await createEventScenario(
    t,
    FULL_EVENT
  );

  await setRsvp(guests[0], false);

  assert.deepEqual(await listGuestIds(), [waiting[0].userId]);
  assert.deepEqual(await getMirror(waiting[0]), { [event.eventId]: "going" });
});

test("only the promoted member gets a mail", async (t) => {
  const { guests, waiting, setRsvp, listRecipients } = await createEventScenario(t, FULL_EVENT);

  await setRsvp(guests[0], false);

  assert.deepEqual(await listRecipients("You're in"), [waiting[0].email]);
});

test("a member who left the waiting list is not promoted", async (t) => {
  const { guests, waiting, setRsvp, listGuestIds } = await createEventScenario(t, FULL_EVENT);
  await setRsvp(waiting[0], false);

  await setRsvp(guests[0], false);

  assert.deepEqual(await listGuestIds(), [waiting[1].userId]);
});

test("joining the waiting list again keeps the member's position", async (t) => {
  const { backend, event, guests, waiting, setRsvp, listGuestIds } = await createEventScenario(
    t,
    FULL_EVENT
  );
  await backend.call("joinWaitingList", waiting[0], event);

  await setRsvp(guests[0], false);

  assert.deepEqual(await listGuestIds(), [waiting[0].userId]);
});

test("joining the waiting list of an event with room is an RSVP", async (t) => {
  const { backend, event, others } = await createEventScenario(t, { capacity: 1, otherCount: 1 });

  assert.deepEqual(await backend.call("joinWaitingList", others[0], event), { status: "going" });
});

test("a newcomer cannot take capacity whose promotion is still pending", async (t) => {
  const { backend, event, others, setRsvp } = await createEventScenario(t, {
    ...FULL_EVENT,
    otherCount: 1
  });
  await backend.database.update(`events/${event.eventId}`, { capacity: 2 });

  await assertRefusal(setRsvp(others[0], true), "event_full");
});

test("raising the capacity promotes as many waiting members as fit", async (t) => {
  const { editEvent, getStoredEvent } = await createEventScenario(t, FULL_EVENT);

  await editEvent({ capacity: 2 });

  const { rsvpCount, waitingCount, remainingCapacity } = await getStoredEvent();
  assert.deepEqual([rsvpCount, waitingCount, remainingCapacity], [2, 1, 0]);
});

test("a new time mails each guest once, even when the save is repeated", async (t) => {
  const { guests, editEvent, listRecipients } = await createEventScenario(t, { guestCount: 2 });
  const changes = { startsAt: "2027-01-20T19:00+01:00", endsAt: "2027-01-21T01:00+01:00" };

  await editEvent(changes);
  await editEvent(changes);

  assert.deepEqual(
    (await listRecipients("New time")).sort(),
    guests.map(({ email }) => email).sort()
  );
});

test("an edit that keeps the time mails nobody", async (t) => {
  const { guests, editEvent, listRecipients } = await createEventScenario(t, { guestCount: 1 });

  await editEvent({ title: "A better title" });

  assert.ok(!(await listRecipients("")).includes(guests[0].email));
});

test("cancelling an event with 600 RSVPs clears and mails all 600", async (t) => {
  const { backend, event, others, cancelEvent, listGuestIds, listRecipients } =
    await createEventScenario(t, { otherCount: 600 });
  await addGuestsInBulk(backend, event, others);

  await cancelEvent();

  assert.deepEqual(await listGuestIds(), []);
  assert.deepEqual(
    (await listRecipients("Cancelled")).sort(),
    others.map(({ email }) => email).sort()
  );
});

test("cancelling clears the waiting list", async (t) => {
  const { backend, event, waiting, cancelEvent, getMirror } = await createEventScenario(
    t,
    FULL_EVENT
  );

  await cancelEvent();

  assert.deepEqual(await backend.listDocuments(`events/${event.eventId}/waitingList`), []);
  assert.deepEqual(await getMirror(waiting[0]), {});
});

test("the sweep finishes a cancellation that was interrupted", async (t) => {
  const { backend, event, listGuestIds } = await createEventScenario(t, { guestCount: 2 });
  await backend.database.update(`events/${event.eventId}`, {
    status: "cancelled",
    isGuestUpdatePending: true
  });

  await finishGuestUpdates({ ...backend, now: backend.clock.getNow() });

  assert.deepEqual(await listGuestIds(), []);
});
