import assert from "node:assert/strict";
import { test } from "node:test";
import { createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { changeMember } from "../tests/changeMember.js";
import { createEventScenario } from "../tests/createEventScenario.js";

/** The one guest has been to `pastEvent`, and is going to `nextEvent`. */
async function createHistoryScenario(t) {
  const {
    backend,
    venue,
    event: pastEvent,
    guests
  } = await createEventScenario(t, { guestCount: 1 });
  backend.clock.setNow(pastEvent.endsAt);

  return {
    backend,
    guest: guests[0],
    pastEvent,
    nextEvent: await createEvent(backend, venue, { guests }),
    listRsvps: ({ eventId }) => backend.listDocuments(`events/${eventId}/rsvps`)
  };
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

test("a new name reaches a past guest list", async (t) => {
  const { backend, guest, pastEvent, listRsvps } = await createHistoryScenario(t);

  await changeMember(backend, guest, { fullName: "Freja Kjær" });

  assert.equal((await listRsvps(pastEvent))[0].fullName, "Freja Kjær");
});

test("a suspended member leaves a past guest list", async (t) => {
  const { backend, guest, pastEvent, listRsvps } = await createHistoryScenario(t);

  await changeMember(backend, guest, { status: "suspended" });

  assert.deepEqual(await listRsvps(pastEvent), []);
});

test("a new role reaches only the guest lists in the attendance mirror", async (t) => {
  const { backend, guest, pastEvent, nextEvent, listRsvps } = await createHistoryScenario(t);

  await backend.call("updateProfile", guest, { jobRole: "chef", workplace: "Glød" });

  const rsvps = [...(await listRsvps(pastEvent)), ...(await listRsvps(nextEvent))];
  assert.deepEqual(
    rsvps.map(({ jobRole }) => jobRole),
    ["waiter", "chef"]
  );
});

test("the sharing toggle queries no RSVP", async (t) => {
  const { backend, guest } = await createHistoryScenario(t);
  const collectionGroup = t.mock.method(backend.database, "collectionGroup");

  await backend.call("setVisitSharing", guest, { shareVisits: false });

  assert.equal(collectionGroup.mock.callCount(), 0);
});

test("the sharing toggle finishes a change of name that crashed before the copies", async (t) => {
  const { backend, guest, pastEvent, listRsvps } = await createHistoryScenario(t);
  await createMemberRepository(backend.database).updateMember(guest.userId, {
    fullName: "Freja Kjær"
  });

  await backend.call("setVisitSharing", guest, { shareVisits: false });

  assert.equal((await listRsvps(pastEvent))[0].fullName, "Freja Kjær");
});
