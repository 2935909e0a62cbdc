import { screen, waitFor } from "@testing-library/react-native";
import { pickDateTime } from "../support/pickDateTime";
import { renderApp } from "../support/renderApp";
import { fillField, openTab, pressControl } from "../support/userActions";

async function openVenueTab(venue, options) {
  const app = await renderApp({ account: venue.staff, ...options });
  await openTab("Venue");
  return app;
}

function waitForVenue({ venueId }, expectedFields) {
  return waitFor(async () =>
    expect(await backend.database.get(`catalogVenues/${venueId}`)).toMatchObject(expectedFields)
  );
}

test("Closed tonight at 01:00 on Saturday closes Friday", async () => {
  const venue = await backend.createVenue();
  await openVenueTab(venue, { now: "2027-01-16T01:00+01:00" });

  await pressControl("Closed tonight", "switch");

  await waitForVenue(venue, { closedDates: ["2027-01-15"] });
});

test("Closed tonight switches back and says why when it cannot be saved", async () => {
  const { device } = await openVenueTab(await backend.createVenue());
  await screen.findByRole("switch", { name: "Closed tonight" });
  device.connectivity.setOnline(false);

  await pressControl("Closed tonight", "switch");

  expect(await screen.findByText(/You need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Closed tonight" })).not.toBeChecked();
});

test("a range of closed dates is listed as one row", async () => {
  await openVenueTab(await backend.createVenue());
  await pressControl(/^Closed dates/);
  await pressControl("Add closed dates");
  await pickDateTime("First day", "2027-12-24");
  await pickDateTime("Last day", "2027-12-26");

  await pressControl("Save");

  expect(await screen.findByText("Fri 24 – Sun 26 Dec")).toBeOnTheScreen();
});

test("a menu link typed without a scheme reaches members with https", async () => {
  const venue = await backend.createVenue();
  await openVenueTab(venue);
  await pressControl(/^Edit details/);
  await fillField("Menu link (optional)", "barlanterne.example/menu");

  await pressControl("Save");

  await waitForVenue(venue, { menuUrl: "https://barlanterne.example/menu" });
});

test("leaving the details with unsaved changes asks first", async () => {
  await openVenueTab(await backend.createVenue());
  await pressControl(/^Edit details/);
  await fillField("Address", "Istedgade 63");

  await pressControl("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("a photo from the gallery reaches members", async () => {
  const venue = await backend.createVenue();
  await openVenueTab(venue);
  await pressControl(/^Add a photo/);
  await pressControl("Add photo from the gallery");
  await screen.findByLabelText("Chosen photo");

  await pressControl("Save");

  await waitForVenue(venue, { photoUrl: expect.stringMatching(/^\/getImage\//) });
});

test("Test the PIN says when a PIN is wrong", async () => {
  await openVenueTab(await backend.createVenue());
  await pressControl(/^Test the PIN/);
  await fillField("PIN", "8305");

  await pressControl("Test");

  expect(await screen.findByText("PIN not recognised")).toBeOnTheScreen();
});

test("removing a colleague suggests a PIN reset until there is a new PIN", async () => {
  const venue = await backend.createVenue();
  const colleague = await backend.addColleague(venue);
  await openVenueTab(venue);
  await pressControl("Staff");
  await pressControl(`Remove ${colleague.email}`);
  await pressControl("Remove");

  await pressControl("Reset PIN");
  await fillField("New PIN", "8305");
  await pressControl("Save PIN");

  await screen.findByRole("button", { name: "Invite by e-mail" });
  await waitFor(() =>
    expect(screen.queryByRole("button", { name: "Reset PIN" })).not.toBeOnTheScreen()
  );
});

test("a removed colleague loses the dashboard without a restart", async () => {
  const venue = await backend.createVenue();
  const colleague = await backend.addColleague(venue);
  await renderApp({ account: colleague });
  await screen.findByRole("tab", { name: "Redemptions" });

  await backend.call("removeStaff", venue.staff, {
    venueId: venue.venueId,
    staffUserId: colleague.userId
  });

  await waitFor(() =>
    expect(screen.queryByRole("tab", { name: "Redemptions" })).not.toBeOnTheScreen()
  );
});
