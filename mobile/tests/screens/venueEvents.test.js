import { screen } from "@testing-library/react-native";
import { pickDateTime } from "../support/pickDateTime";
import { renderApp } from "../support/renderApp";
import { fillField, openTab, pressControl } from "../support/userActions";

async function openVenueEvents(venue) {
  await renderApp({ account: venue.staff });
  await openTab("Events");
}

async function openEventWithGuests(guestNames) {
  const venue = await backend.createVenue();
  const guests = await backend.createMembersInBulk(guestNames);
  const event = await backend.createEvent(venue, {
    guests,
    startsAt: "2027-05-03T15:00+02:00",
    endsAt: "2027-05-03T17:00+02:00"
  });
  await openVenueEvents(venue);
  await pressControl(new RegExp(`^${event.title}`));
  return guests;
}

test("staff publish an event that runs past midnight", async () => {
  await openVenueEvents(await backend.createVenue());
  await pressControl("New event");
  await fillField("Title", "Spring staff party");
  await pressControl("Party", "radio");
  await pickDateTime("Start date", "2027-05-02");
  await pickDateTime("Start time", "23:00");
  await pickDateTime("End date", "2027-05-03");
  await pickDateTime("End time", "04:00");
  await fillField("Capacity (optional)", "40");

  await pressControl("Publish event");

  await pressControl(/^Spring staff party · Sunday 2 May · Party · 23:00/);
  expect(await screen.findByText("23:00–04:00")).toBeOnTheScreen();
  expect(screen.getByText("Room for 40 guests")).toBeOnTheScreen();
});

test("an end before the start and a capacity of 0 get messages beside their fields", async () => {
  await openVenueEvents(await backend.createVenue());
  await pressControl("New event");
  await fillField("Title", "Too short");
  await pickDateTime("End time", "09:00");
  await fillField("Capacity (optional)", "0");

  await pressControl("Publish event");

  expect(await screen.findByText(/^The end must be after the start/)).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a whole number of 1 or more/)).toBeOnTheScreen();
});

test("a start in the past gets a message beside its field", async () => {
  await openVenueEvents(await backend.createVenue());
  await pressControl("New event");
  await fillField("Title", "Last year's party");
  await pickDateTime("Start date", "2026-12-01");

  await pressControl("Publish event");

  expect(await screen.findByText("That time has passed. Choose a later one.")).toBeOnTheScreen();
});

test("the editor refuses a capacity below the RSVP count", async () => {
  await openEventWithGuests(["First Guest", "Second Guest"]);
  await pressControl("Edit");
  await fillField("Capacity (optional)", "1");

  await pressControl("Save changes");

  expect(await screen.findByText("2 are already going, so enter at least 2.")).toBeOnTheScreen();
});

test("cancelling shows the banner and clears the RSVPs", async () => {
  const [guest] = await openEventWithGuests(["Only Guest"]);
  await screen.findByText(guest.memberNumber);

  await pressControl("Cancel event");
  await pressControl("Yes, cancel it");

  expect(await screen.findByText("This event is cancelled")).toBeOnTheScreen();
  expect(screen.queryByText(guest.memberNumber)).not.toBeOnTheScreen();
});

test("Past lists an event that has ended", async () => {
  const venue = await backend.createVenue();
  const event = await backend.createEvent(venue);
  await renderApp({ account: venue.staff, now: event.endsAt });
  await openTab("Events");

  await pressControl("Past", "radio");

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
});
