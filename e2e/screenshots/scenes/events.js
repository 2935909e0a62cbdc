import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { pressRow } from "../../support/pressRow.js";

const LONG_TITLE = "Natural wine, fermentation and the future of Nordic kitchens";
const LONG_NAME = "Anne-Marie Wolfeschlegelsteinhausen-Østergaard de la Santísima Trinidad O'Neill";

async function openEvent(phone, title) {
  await pressRow(phone, title);
  await phone.getText("Event").waitFor();
}

async function scrollList({ page }, distance) {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, distance);
}

async function scrollToText(phone, text) {
  while (!(await phone.getText(text).isVisible())) {
    await scrollList(phone, 400);
    await phone.page.waitForTimeout(200);
  }
  await phone.getText(text).scrollIntoViewIfNeeded();
}

export async function captureMemberEvents({ openPhone }) {
  const phone = await openPhone({ login: "member" });
  await phone.openTab("Events");
  await phone.getText("This week").waitFor();
  await phone.capture("events-list");

  await phone.press("My events", "radio");
  await phone.getText("Oysters and sparkling").waitFor();
  await phone.capture("events-own");
  await openEvent(phone, "Growers of the Jura");
  await phone.getText("You're going").waitFor();
  await phone.capture("events-detail-going");
  await scrollList(phone, 600);
  await phone.capture("events-detail-guests");

  await phone.press("Back");
  await phone.press("All events", "radio");
  await scrollToText(phone, "Staff party");
  await phone.capture("events-list-later");
  await openEvent(phone, "Staff party");
  await phone.capture("events-detail-full");
  await phone.setAirplaneMode(true);
  await phone.press("Join the waiting list");
  await phone.capture("events-detail-offline");

  await phone.setAirplaneMode(false);
  await phone.press("Back");
  await scrollToText(phone, "Clarified cocktails workshop");
  await openEvent(phone, "Clarified cocktails workshop");
  await phone.capture("events-detail-cancelled");
}

export async function captureEventStates({ backend, openPhone }) {
  const member = await createMember(backend, { fullName: "Ida Vinter" });
  const guest = await createMember(backend, { fullName: LONG_NAME });
  const venue = await createVenue(backend, { name: "Fuglekvarterets Vinbar og Spisehus" });
  const phone = await openPhone({ account: member });
  await phone.getButton("Profile").waitFor();

  await phone.setAirplaneMode(true);
  await phone.openTab("Events");
  await phone.capture("events-offline-unstored");
  await phone.setAirplaneMode(false);
  await phone.press("My events", "radio");
  await phone.getText("Nothing in your diary").waitFor();
  await phone.capture("events-own-empty");

  const { eventId } = await createEvent(backend, venue, {
    title: LONG_TITLE,
    capacity: 1,
    guests: [guest],
    waiting: [member],
    startsAt: "2027-03-13T22:00+01:00",
    endsAt: "2027-03-14T03:00+01:00"
  });
  await phone.getText(LONG_TITLE).waitFor();
  await phone.capture("events-list-long");
  await openEvent(phone, LONG_TITLE);
  await phone.getText("On the waiting list").waitFor();
  await phone.capture("events-detail-waiting-long");
  await phone.press("Leave the list");
  await phone.capture("events-leave-confirmation");

  await backend.call("rsvp", member, { eventId, isAttending: false });
  await backend.call("rsvp", guest, { eventId, isAttending: false });
  await scrollToText(phone, "No names on the list yet.");
  await phone.capture("events-detail-no-guests");

  // The screen reads the clock again when it regains focus.
  await phone.page.evaluate(() => window.previewServices.clock.setNow("2027-03-14T12:00+01:00"));
  await pressRow(phone, venue.name);
  await phone.press("Back");
  await phone.getText("This event has ended.").scrollIntoViewIfNeeded();
  await phone.capture("events-detail-ended");
}

export async function captureNoEvents({ openPhone }) {
  const phone = await openPhone({ login: "member", now: "2028-01-14T20:00+01:00" });
  await phone.openTab("Events");
  await phone.getText("No events coming up").waitFor();
  await phone.capture("events-empty");
}
