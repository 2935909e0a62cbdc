import { createLocationStandIn } from "@fyraften/dev/standIns/createLocationStandIn";
import { act, screen, waitFor } from "@testing-library/react-native";
import { buildCatalogVenue } from "../support/catalogBuilders";
import { createIsolatedCatalog } from "../support/createIsolatedCatalog";
import { createTestDevice } from "../support/createTestDevice";
import { renderApp } from "../support/renderApp";
import { openTab, pressControl } from "../support/userActions";

const FRIDAY_EVENING = "2027-01-15T20:00+01:00";
const NYHAVN = { lat: 55.6798, lng: 12.5906 };
const TONIGHT_BAR = buildCatalogVenue(1, {
  ...NYHAVN,
  offerFields: { schedules: [{ weekday: 5, startTime: "22:00", endTime: "02:00" }] }
});
const LIVE_BAR = buildCatalogVenue(2, { lat: 55.6926, lng: 12.544 });
const CAFE_WITHOUT_OFFERS = buildCatalogVenue(3, { kind: "cafe", offers: [] });
const VENUES = [TONIGHT_BAR, LIVE_BAR, CAFE_WITHOUT_OFFERS];
const PIN_LABELS = [
  "Venue 1, Bar, offer tonight",
  "Venue 2, Bar, offer tonight",
  "Venue 3, Café, no offer tonight"
];

let account;
beforeAll(async () => {
  account = await backend.createMember();
});

async function openApp({ venues = VENUES, location } = {}) {
  const { wrapServices } = await createIsolatedCatalog(venues);
  const device = createTestDevice({ location: createLocationStandIn(location) });
  const app = await renderApp({ account, now: FRIDAY_EVENING, device, wrapServices });
  // With the catalog loaded, the map opens at rest instead of animating to the venues.
  await screen.findByText("Offer 1");
  return app;
}

async function openMap(options) {
  const app = await openApp(options);
  await openTab("Map");
  await screen.findAllByTestId("map-marker");
  return app;
}

function getMarkerLabels() {
  return screen
    .queryAllByTestId("map-marker")
    .map((marker) => marker.props.accessibilityLabel)
    .sort();
}

function waitForMarkers(expectedLabels) {
  return waitFor(() => expect(getMarkerLabels()).toEqual(expectedLabels));
}

test("with location denied, all venue pins show and Near me is hidden", async () => {
  await openMap({ location: { permission: "denied" } });

  await waitForMarkers(PIN_LABELS);
  expect(screen.queryByRole("button", { name: "Near me" })).not.toBeOnTheScreen();
});

test("Near me asks for permission, then centres on the position dot", async () => {
  const { device } = await openMap({ location: { position: NYHAVN } });
  expect(await device.location.getPermission()).toBe("undetermined");

  await pressControl("Near me");

  expect(await screen.findByLabelText("You are here")).toBeOnTheScreen();
  await waitForMarkers([PIN_LABELS[0]]);
});

test("refusing the prompt hides Near me", async () => {
  await openMap({ location: { answer: "denied" } });

  await pressControl("Near me");

  await waitFor(() =>
    expect(screen.queryByRole("button", { name: "Near me" })).not.toBeOnTheScreen()
  );
});

test("Near me returns once location has been allowed in the phone's settings", async () => {
  const { device } = await openMap({ location: { permission: "denied" } });
  act(() => device.appLifecycle.setForeground(false));
  Object.assign(device.location, createLocationStandIn({ permission: "granted" }));

  act(() => device.appLifecycle.setForeground(true));

  expect(await screen.findByRole("button", { name: "Near me" })).toBeOnTheScreen();
});

test.each([
  ["outside the city", { lat: 56.1567, lng: 10.2108 }, /^You're outside Copenhagen/],
  ["without a fix", null, /^We can't find you right now/]
])("Near me %s says so and shows no dot", async (_, position, expectedMessage) => {
  await openMap({ location: { position } });

  await pressControl("Near me");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByLabelText("You are here")).not.toBeOnTheScreen();
});

test("a pin opens a sheet with tonight's hours and a link to the offers", async () => {
  await openMap();

  await pressControl(PIN_LABELS[0]);
  expect(await screen.findByText("Tonight · 22:00–02:00")).toBeOnTheScreen();
  await pressControl("See 1 offer");

  expect(await screen.findByRole("button", { name: "On the map" })).toBeOnTheScreen();
});

test("the sheet lists a hotel and its bar that share coordinates", async () => {
  await openMap({ venues: [TONIGHT_BAR, { ...CAFE_WITHOUT_OFFERS, ...NYHAVN, kind: "hotel" }] });

  await pressControl("2 venues, 1 with an offer tonight");

  expect(await screen.findByRole("button", { name: /Venue 1/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Venue 3/ })).toBeOnTheScreen();
});

test("a cluster zooms in until its pins separate", async () => {
  const neighbour = { ...CAFE_WITHOUT_OFFERS, ...NYHAVN, lng: NYHAVN.lng + 0.0015 };
  await openMap({ venues: [TONIGHT_BAR, neighbour] });

  await pressControl("2 venues, 1 with an offer tonight");

  await waitForMarkers([PIN_LABELS[0], PIN_LABELS[2]]);
});

test("a filter set on the offers list applies to the map", async () => {
  await openApp();
  await pressControl("Now", "checkbox");

  await openTab("Map");

  await waitForMarkers([PIN_LABELS[1]]);
});

test("a venue's map link opens its sheet, although a filter excludes it", async () => {
  const { device } = await openApp();
  await pressControl("Now", "checkbox");
  act(() => device.linking.receiveUrl("fyraften://venue/venue-3"));

  await pressControl("On the map");

  expect(await screen.findByRole("button", { name: "See venue" })).toBeOnTheScreen();
  await waitForMarkers([PIN_LABELS[2]]);
});

test("the map shows its tiles and pins after a restart without signal", async () => {
  const app = await openMap();
  app.device.connectivity.setOnline(false);

  await app.restart();
  await openTab("Map");

  await waitForMarkers(PIN_LABELS);
  expect(screen.getAllByTestId(/^map-tile-/, { includeHiddenElements: true })).not.toEqual([]);
});
