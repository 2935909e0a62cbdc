import assert from "node:assert/strict";
import { test } from "node:test";
import { createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createEventScenario } from "../tests/createEventScenario.js";

test("an RSVP puts the member on the guest list", async (t) => {
  const { others, setRsvp, listGuestIds } = await createEventScenario(t, { otherCount: 1 });

  await setRsvp(others[0], true);

  assert.deepEqual(await listGuestIds(), [others[0].userId]);
});

test("an RSVP is in the event's summary", async (t) => {
  const { others, setRsvp, getStoredEvent } = await createEventScenario(t, {
    capacity: 6,
    otherCount: 1
  });
  const [{ userId, fullName }] = others;

  await setRsvp(others[0], true);

  const { rsvpCount, remainingCapacity, guestPreview } = await getStoredEvent();
  assert.deepEqual([rsvpCount, remainingCapacity], [1, 5]);
  assert.deepEqual(guestPreview, [{ id: userId, fullName, photoUrl: null }]);
});

test("an RSVP is in the member's attendance mirror", async (t) => {
  const { event, others, setRsvp, getMirror } = await createEventScenario(t, { otherCount: 1 });

  await setRsvp(others[0], true);

  assert.deepEqual(await getMirror(others[0]), { [event.eventId]: "going" });
});

test("repeating an RSVP succeeds and counts once, even when the event is full", async (t) => {
  const { guests, setRsvp, getStoredEvent } = await createEventScenario(t, {
    capacity: 1,
    guestCount: 1
  });

  assert.deepEqual(await setRsvp(guests[0], true), { status: "going" });

  assert.equal((await getStoredEvent()).rsvpCount, 1);
});

test("an event with capacity 1 and one RSVP refuses another member", async (t) => {
  const { others, setRsvp } = await createEventScenario(t, {
    capacity: 1,
    guestCount: 1,
    otherCount: 1
  });

  await assertRefusal(setRsvp(others[0], true), "event_full");
});

test("of 40 members racing for capacity 10, 10 get in and 30 get event_full", async (t) => {
  const { others, setRsvp, listGuestIds } = await createEventScenario(t, {
    capacity: 10,
    otherCount: 40
  });

  const results = await Promise.allSettled(others.map((member) => setRsvp(member, true)));

  const reasons = results.flatMap(({ reason }) => (reason ? [reason.details?.reason] : []));
  assert.deepEqual(reasons, Array(30).fill("event_full"));
  assert.equal((await listGuestIds()).length, 10);
});

test("20 simultaneous RSVPs to an event without a capacity are all counted", async (t) => {
  const { others, setRsvp, getStoredEvent } = await createEventScenario(t, { otherCount: 20 });

  await Promise.all(others.map((member) => setRsvp(member, true)));

  assert.equal((await getStoredEvent()).rsvpCount, 20);
});

test("after the only guest leaves, exactly one of two simultaneous RSVPs gets in", async (t) => {
  const { guests, others, setRsvp, listGuestIds } = await createEventScenario(t, {
    capacity: 1,
    guestCount: 1,
    otherCount: 2
  });
  await setRsvp(guests[0], false);

  const results = await Promise.allSettled(others.map((member) => setRsvp(member, true)));

  const admitted = others.filter((_, index) => results[index].status === "fulfilled");
  assert.equal(admitted.length, 1);
  assert.deepEqual(await listGuestIds(), [admitted[0].userId]);
});

test("leaving twice lowers the count once", async (t) => {
  const { guests, setRsvp, getStoredEvent } = await createEventScenario(t, { guestCount: 2 });

  await setRsvp(guests[0], false);
  await setRsvp(guests[0], false);

  assert.equal((await getStoredEvent()).rsvpCount, 1);
});

test("the next guest replaces one who leaves the preview", async (t) => {
  const { guests, setRsvp, getStoredEvent } = await createEventScenario(t, { guestCount: 6 });

  await setRsvp(guests[0], false);

  assert.deepEqual(
    (await getStoredEvent()).guestPreview.map(({ id }) => id),
    guests.slice(1).map(({ userId }) => userId)
  );
});

test("an ended event refuses an RSVP", async (t) => {
  const { backend, event, others, setRsvp } = await createEventScenario(t, { otherCount: 1 });
  backend.clock.setNow(event.endsAt);

  await assertRefusal(setRsvp(others[0], true), "event_ended");
});

test("a guest can leave an ended event", async (t) => {
  const { backend, event, guests, setRsvp, listGuestIds } = await createEventScenario(t, {
    guestCount: 1
  });
  backend.clock.setNow(event.endsAt);

  await setRsvp(guests[0], false);

  assert.deepEqual(await listGuestIds(), []);
});

test("a cancelled event refuses an RSVP", async (t) => {
  const { others, setRsvp, cancelEvent } = await createEventScenario(t, { otherCount: 1 });
  await cancelEvent();

  await assertRefusal(setRsvp(others[0], true), "event_cancelled");
});

test("an event of a deactivated venue refuses an RSVP", async (t) => {
  const { backend, venue, others, setRsvp } = await createEventScenario(t, { otherCount: 1 });
  await backend.database.update(`venues/${venue.venueId}`, { active: false });

  await assertRefusal(setRsvp(others[0], true), "event_venue_inactive");
});

test("an account that is not a member cannot RSVP", async (t) => {
  const { venue, setRsvp } = await createEventScenario(t);

  await assertRefusal(setRsvp(venue.staff, true), "permission_denied");
});

test("a new RSVP drops ended events from the member's attendance mirror", async (t) => {
  const { backend, venue, event, guests, getMirror } = await createEventScenario(t, {
    guestCount: 1
  });
  backend.clock.setNow(event.endsAt);

  const { eventId } = await createEvent(backend, venue, { guests });

  assert.deepEqual(await getMirror(guests[0]), { [eventId]: "going" });
});
