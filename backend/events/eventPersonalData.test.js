import assert from "node:assert/strict";
import { test } from "node:test";
import { createEventScenario } from "../tests/createEventScenario.js";
import { eraseEventData, exportEventData } from "./eventPersonalData.js";

const FULL_EVENT = { capacity: 1, guestCount: 1, waitingCount: 1 };

test("the export lists the events that a member waits for", async (t) => {
  const { backend, event, waiting } = await createEventScenario(t, FULL_EVENT);

  const { events } = await exportEventData({ ...backend, userId: waiting[0].userId });

  assert.deepEqual(
    events.map(({ title, status }) => [title, status]),
    [[event.title, "waiting"]]
  );
});

test("erasing a guest promotes the first waiting member", async (t) => {
  const { backend, guests, waiting, listGuestIds } = await createEventScenario(t, FULL_EVENT);

  await eraseEventData({ ...backend, userId: guests[0].userId, now: backend.clock.getNow() });

  assert.deepEqual(await listGuestIds(), [waiting[0].userId]);
});

test("erasing a guest leaves no copy of the user id", async (t) => {
  const { backend, guests, getStoredEvent } = await createEventScenario(t, FULL_EVENT);
  const [{ userId }] = guests;

  await eraseEventData({ ...backend, userId, now: backend.clock.getNow() });

  const remainingData = [await getStoredEvent(), await backend.listDocuments("eventAttendances")];
  assert.ok(!JSON.stringify(remainingData).includes(userId));
});
