import { screen, waitFor } from "@testing-library/react-native";
import { pickDateTime } from "../support/pickDateTime";
import { renderApp } from "../support/renderApp";
import { fillField, pressControl } from "../support/userActions";

const FRIDAY_EVENING = { weekday: 5, startTime: "17:00", endTime: "22:00" };

async function openDashboard({ offerFields, venueFields } = {}) {
  const venue = await backend.createVenue(venueFields);
  if (offerFields) await backend.createOffer(venue, { title: "Dinner", ...offerFields });
  const app = await renderApp({ account: venue.staff });
  const listOffers = () =>
    backend.database.list(backend.database.collection(`venues/${venue.venueId}/offers`));
  return { ...app, listOffers };
}

test("a new overnight offer is published on the days that it was copied to", async () => {
  const { listOffers } = await openDashboard();
  await pressControl("New offer");
  await fillField("Title", "Late shift");
  await pressControl("Amount", "radio");
  await fillField("Amount off", "49,50");
  await pressControl("Add hours on Friday");
  await pickDateTime("Friday until", "02:00");
  await pressControl("Copy Friday to other days");
  await pressControl("Saturday", "checkbox");
  await pressControl("Copy to 1 day");
  await pickDateTime("Last day", "2027-06-30");

  await pressControl("Publish");

  await screen.findByText("Fri–Sat 17:00–02:00");
  expect(await listOffers()).toMatchObject([
    { status: "published", discountValue: 49.5, endDate: "2027-06-30" }
  ]);
});

test("the preview shows the discount and the saving while one types", async () => {
  await openDashboard();
  await pressControl("New offer");

  await fillField("Percent off", "25");
  await fillField("Average bill (optional)", "1.250");

  expect(await screen.findByText("25% off")).toBeOnTheScreen();
  expect(screen.getByLabelText("Estimated saving, 312.50 kr")).toBeOnTheScreen();
});

test("each fault gets its message, and the typed text is kept", async () => {
  await openDashboard();
  await pressControl("New offer");
  await fillField("Title", "Late shift");
  await fillField("Percent off", "120");

  await pressControl("Publish");

  expect(await screen.findByText("Enter a percentage from 1 to 100.")).toBeOnTheScreen();
  expect(screen.getByText("Choose when the offer runs before you publish it.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Late shift");
});

test("an offer that is not ready to publish can still be saved as a draft", async () => {
  await openDashboard();
  await pressControl("New offer");
  await fillField("Title", "Late shift");
  await fillField("Average bill (optional)", "abc");
  await pressControl("Publish");
  await screen.findByText("Enter an amount in kroner, like 75 or 49,50.");
  await pressControl("Free item", "radio");
  await fillField("The item's price", "65");

  await pressControl("Save draft");

  expect(await screen.findByText("Drafts · 1")).toBeOnTheScreen();
});

test("overlapping hours are marked on both windows before saving", async () => {
  await openDashboard({ offerFields: { schedules: [FRIDAY_EVENING] } });
  await pressControl("Edit Dinner");
  await pressControl("Add hours on Friday");

  await pickDateTime("Friday 2 from", "17:00");

  expect(await screen.findAllByText(/^Friday .* overlaps Friday/)).toHaveLength(2);
});

test("publishing without a PIN says what to do first", async () => {
  await openDashboard({ venueFields: { pin: null }, offerFields: { status: "draft" } });

  await pressControl("Publish Dinner");

  expect(await screen.findByText(/^Set a PIN before you publish/)).toBeOnTheScreen();
});

test("a paused offer moves to Paused", async () => {
  await openDashboard({ offerFields: {} });

  await pressControl("Pause Dinner");

  expect(await screen.findByText("Paused · 1")).toBeOnTheScreen();
});

test("a resumed offer moves to Published", async () => {
  await openDashboard({ offerFields: { status: "paused" } });

  await pressControl("Resume Dinner");

  expect(await screen.findByText("Published · 1")).toBeOnTheScreen();
});

test("a duplicate is saved beside its original", async () => {
  const { listOffers } = await openDashboard({ offerFields: { schedules: [FRIDAY_EVENING] } });
  await pressControl("Duplicate Dinner");

  await pressControl("Save draft");

  await screen.findByText("Drafts · 1");
  const titles = (await listOffers()).map(({ title }) => title);
  expect(titles.sort()).toEqual(["Dinner", "Dinner (copy)"]);
});

test("leaving with unsaved changes asks first", async () => {
  await openDashboard({ offerFields: {} });
  await pressControl("Edit Dinner");
  await fillField("Title", "Supper");

  await pressControl("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("a save without signal keeps the form, and succeeds on retry", async () => {
  const { device, listOffers } = await openDashboard({ offerFields: {} });
  await pressControl("Edit Dinner");
  await fillField("Title", "Supper");
  device.connectivity.setOnline(false);
  await pressControl("Save changes");
  await screen.findByText(/^You need a connection/);

  device.connectivity.setOnline(true);
  await pressControl("Try again");

  await waitFor(() => expect(screen.queryByText("Edit offer")).not.toBeOnTheScreen());
  expect(await listOffers()).toMatchObject([{ title: "Supper", status: "published" }]);
});
