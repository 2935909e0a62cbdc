import assert from "node:assert/strict";
import { test } from "node:test";
import { createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createEventScenario } from "../tests/createEventScenario.js";
import { listQueuedMail } from "../tests/listQueuedMail.js";

test("a start in the past is refused on its field", async (t) => {
  const { backend, venue } = await createEventScenario(t);

  await assertRefusal(
    createEvent(backend, venue, { startsAt: "2027-01-15T19:00+01:00" }),
    "invalid_input",
    { field: "startsAt" }
  );
});

test("a running event can be edited", async (t) => {
  const { backend, event, editEvent, getStoredEvent } = await createEventScenario(t);
  backend.clock.setNow(event.startsAt);

  await editEvent({ title: "Extended tasting" });

  assert.equal((await getStoredEvent()).title, "Extended tasting");
});

test("capacity cannot go below the RSVP count", async (t) => {
  const { editEvent } = await createEventScenario(t, { guestCount: 2 });

  await assertRefusal(editEvent({ capacity: 1 }), "invalid_input", { field: "capacity" });
});

test("a save retried with its clientId creates one event", async (t) => {
  const { backend, venue } = await createEventScenario(t, { clientId: "draft-1" });

  await createEvent(backend, venue, { clientId: "draft-1" });

  assert.equal((await backend.listDocuments("events")).length, 1);
});

test("a cancelled event cannot be edited", async (t) => {
  const { cancelEvent, editEvent } = await createEventScenario(t);
  await cancelEvent();

  await assertRefusal(editEvent({ title: "Back on" }), "event_cancelled");
});

test("staff of another venue can neither edit nor cancel an event", async (t) => {
  const { backend, event } = await createEventScenario(t);
  const { staff, venueId } = await createVenue(backend);

  for (const name of ["saveEvent", "cancelEvent"]) {
    await assertRefusal(backend.call(name, staff, event), "permission_denied");
    await assertRefusal(backend.call(name, staff, { ...event, venueId }), "not_found");
  }
});

test("a clientId cannot overwrite another venue's event", async (t) => {
  const { backend, event } = await createEventScenario(t);
  const otherVenue = await createVenue(backend);

  await assertRefusal(createEvent(backend, otherVenue, { clientId: event.eventId }), "not_found");
});

test("the venue's cancellation note is quoted in the guests' mail", async (t) => {
  const { backend, venue, guests, cancelEvent } = await createEventScenario(t, { guestCount: 1 });

  await cancelEvent(venue.staff, "The winemaker is ill.");

  const mail = (await backend.listDocuments("mailQueue")).find(({ to }) => to === guests[0].email);
  assert.equal(mail.message.quote, "The winemaker is ill.");
});

test("a reviewer's take-down is audited once", async (t) => {
  const { backend, event, cancelEvent } = await createEventScenario(t);
  const reviewer = await createReviewer(backend);

  await cancelEvent(reviewer, "Not an industry event");
  await cancelEvent(reviewer, "Not an industry event");

  const entries = await backend.listDocuments("auditEntries");
  assert.deepEqual(
    entries.map(({ action, targetName }) => [action, targetName]),
    [["event_takedown", event.title]]
  );
});

test("a take-down's note is mailed to the venue's staff and to no guest", async (t) => {
  const { backend, venue, guests, cancelEvent } = await createEventScenario(t, { guestCount: 1 });
  const listQuotes = async (account) =>
    (await listQueuedMail(backend, account)).flatMap(({ quote }) => quote ?? []);

  await cancelEvent(await createReviewer(backend), "Not an industry event");

  assert.deepEqual(await listQuotes(venue.staff), ["Not an industry event"]);
  assert.deepEqual(await listQuotes(guests[0]), []);
});
