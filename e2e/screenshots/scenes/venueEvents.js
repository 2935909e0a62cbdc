import { createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { DAY_MS } from "@fyraften/domain";
import { captureRefusals } from "../../support/captureRefusals.js";
import { pressRow } from "../../support/pressRow.js";

const LONG_TITLE = "Natural wine, fermentation and the future of Nordic kitchens";

export async function captureEvents({ openPhone }) {
  const phone = await openPhone({ login: "venueStaff" });
  await phone.openTab("Events");
  await phone.getText("Staff party").waitFor();
  await phone.capture("events");

  await pressRow(phone, "Staff party");
  await phone.getText("M-000025").waitFor();
  await phone.capture("guests");
  await phone.press("Cancel event");
  await phone.capture("cancel");
  await captureRefusals(phone, {
    functionName: "cancelEvent",
    buttonName: "Yes, cancel it",
    reasons: ["event_ended"]
  });
  await phone.press("Keep the event");

  await phone.press("Edit");
  await phone.capture("editor");
  await phone.fill("Capacity (optional)", "5");
  await phone.press("Save changes");
  await phone.getText("20 are already going, so enter at least 20.").waitFor();
  await phone.capture("editor-capacity-refused");
  await captureRefusals(phone, {
    functionName: "saveEvent",
    buttonName: "Save changes",
    reasons: ["event_cancelled", "event_venue_inactive"]
  });
  await phone.press("Back");
  await phone.press("Discard");
  await phone.press("Back");

  await pressRow(phone, "Clarified cocktails workshop");
  await phone.getText("This event is cancelled").waitFor();
  await phone.capture("cancelled");
}

export async function capturePastEvents({ backend, openPhone }) {
  const afterLastDemoEvent = new Date(backend.clock.getNow().getTime() + 32 * DAY_MS);
  const phone = await openPhone({ login: "venueStaff", now: afterLastDemoEvent });
  await phone.openTab("Events");
  await phone.press("Past", "radio");
  await phone.getText("Staff party").waitFor();
  await phone.capture("past");

  await pressRow(phone, "Staff party");
  await phone.getText("M-000025").waitFor();
  await phone.capture("past-guests");
}

export async function captureFirstEvent({ backend, openPhone }) {
  const venue = await createVenue(backend, { name: "Vinbaren på Hjørnet" });
  const phone = await openPhone({ account: venue.staff });
  await phone.openTab("Events");
  await phone.getText("No events coming up").waitFor();
  await phone.capture("events-empty");
  await phone.setAirplaneMode(true);
  await phone.press("Past", "radio");
  await phone.getText("You're offline").waitFor();
  await phone.capture("past-offline-unstored");
  await phone.setAirplaneMode(false);
  await phone.getText("No past events").waitFor();
  await phone.capture("past-empty");
  await phone.press("Upcoming", "radio");

  const event = await createEvent(backend, venue, { title: LONG_TITLE });
  await phone.getText(LONG_TITLE).waitFor();
  await phone.capture("events-long");
  await pressRow(phone, LONG_TITLE);
  await phone.page.getByText("No RSVPs yet").waitFor();
  await phone.capture("guests-empty-long");
  await phone.press("Back");

  await phone.press("New event");
  await phone.fill("Capacity (optional)", "0");
  await phone.press("Publish event");
  await phone.capture("editor-invalid");

  const laterPhone = await openPhone({ account: venue.staff, now: event.endsAt });
  await laterPhone.openTab("Events");
  await laterPhone.press("Past", "radio");
  await pressRow(laterPhone, LONG_TITLE);
  await laterPhone.page.getByText("Nobody signed up").waitFor();
  await laterPhone.capture("past-guests-empty");
}
