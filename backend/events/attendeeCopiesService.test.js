import assert from "node:assert/strict";
import { test } from "node:test";
import { syncMemberCopies } from "../members/memberCopiesService.js";
import { createEventScenario } from "../tests/createEventScenario.js";

async function changeMember(backend, { userId }, fields) {
  await backend.database.update(`members/${userId}`, fields);
  await syncMemberCopies({ ...backend, userId, now: backend.clock.getNow() });
}

test("a new name reaches the guest list and the event's preview", async (t) => {
  const { backend, event, guests, getStoredEvent } = await createEventScenario(t, {
    guestCount: 1
  });

  await changeMember(backend, guests[0], { fullName: "Freja Kjær" });

  const [rsvp] = await backend.listDocuments(`events/${event.eventId}/rsvps`);
  assert.equal(rsvp.fullName, "Freja Kjær");
  assert.equal((await getStoredEvent()).guestPreview[0].fullName, "Freja Kjær");
});

test("a suspended guest is replaced by the first waiting member", async (t) => {
  const { backend, guests, waiting, listGuestIds, getStoredEvent } = await createEventScenario(t, {
    capacity: 1,
    guestCount: 1,
    waitingCount: 1
  });

  await changeMember(backend, guests[0], { status: "suspended" });

  assert.deepEqual(await listGuestIds(), [waiting[0].userId]);
  assert.deepEqual(
    (await getStoredEvent()).guestPreview.map(({ id }) => id),
    [waiting[0].userId]
  );
});
