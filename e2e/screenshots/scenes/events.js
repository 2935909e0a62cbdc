import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";

const LONG_TITLE = "Natural wine, fermentation and the future of Nordic kitchens";
const LONG_NAME = "Anne-Marie Wolfeschlegelsteinhausen-Østergaard de la Santísima Trinidad O'Neill";

async function openEvent({ page, getText }, title) {
  await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
  await getText("Event").waitFor();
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

  await createEvent(backend, venue, {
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
}

export async function captureEventsLoading({ openPhone }) {
  const phone = await openPhone({ login: "friend" });
  await phone.getButton("Profile").waitFor();
  await phone.page.route(/Firestore\/Listen/, () => {});

  await phone.openTab("Events");
  await phone.capture("events-loading");
  await phone.openTab("Friends");
  await phone.capture("friends-loading");
  await phone.getText("This didn't load").waitFor();
  await phone.capture("friends-failure");
  await phone.openTab("Events");
  await phone.capture("events-failure");
}

export async function captureVenueEvents({ openPhone }) {
  const phone = await openPhone({ login: "venueStaff" });
  await phone.openTab("Events");
  await phone.getText("Staff party").waitFor();
  await phone.capture("venue-events-list");

  await openEvent(phone, "Staff party");
  await phone.getText("M-000025").waitFor();
  await phone.capture("venue-event-guests");
  await phone.press("Cancel event");
  await phone.capture("venue-event-cancel");
  await phone.press("Keep the event");
  await phone.press("Edit");
  await phone.capture("venue-event-editor");
  await phone.fill("Capacity", "5");
  await phone.press("Save changes");
  await phone.getText("20 are already going, so enter at least 20.").waitFor();
  await phone.capture("venue-event-editor-refused");
}

export async function captureFirstVenueEvent({ backend, openPhone }) {
  const venue = await createVenue(backend, { name: "Vinbaren på Hjørnet" });
  const phone = await openPhone({ account: venue.staff });
  await phone.openTab("Events");
  await phone.getText("No events coming up").waitFor();
  await phone.capture("venue-events-empty");

  await phone.press("New event");
  await phone.fill("Capacity", "0");
  await phone.press("Publish event");
  await phone.capture("venue-event-editor-invalid");
}
