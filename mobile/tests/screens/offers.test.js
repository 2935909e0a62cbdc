import { createLocationStandIn } from "@fyraften/dev/standIns/createLocationStandIn";
import { act, screen, waitFor, within } from "@testing-library/react-native";
import { OfferCardLayout } from "../../src/components/offers/OfferCard";
import { buildCatalogVenue, buildCatalogVenues } from "../support/catalogBuilders";
import { createIsolatedCatalog } from "../support/createIsolatedCatalog";
import { createTestDevice } from "../support/createTestDevice";
import { getShownOfferTitles } from "../support/getShownOfferTitles";
import { renderApp } from "../support/renderApp";
import { fillField, pressControl } from "../support/userActions";

// The real card, wrapped so that its renders can be counted.
jest.mock("../../src/components/offers/OfferCard", () => {
  const module = jest.requireActual("../../src/components/offers/OfferCard");
  return { ...module, OfferCardLayout: jest.fn(module.OfferCardLayout) };
});

const SEARCH_LABEL = "Venue, food or street";
const FRIDAY_EVENING = "2027-01-15T20:00+01:00";
const FRIDAY_NIGHT = { schedules: [{ weekday: 5, startTime: "22:00", endTime: "02:00" }] };
const MONDAY_LUNCH = { schedules: [{ weekday: 1, startTime: "12:00", endTime: "15:00" }] };

let account;
beforeAll(async () => {
  account = await backend.createMember();
});

async function openOffers(venues, options) {
  const { wrapServices } = await createIsolatedCatalog(venues);
  const app = await renderApp({ account, now: FRIDAY_EVENING, wrapServices, ...options });
  await screen.findByText("Offer 1");
  return app;
}

async function openMenu(menuUrl) {
  const app = await openOffers([buildCatalogVenue(1, { menuUrl })]);
  await pressControl(/^Venue 1,/);
  await pressControl("Menu");
  return app;
}

function returnToForeground({ appLifecycle }) {
  act(() => [false, true].forEach(appLifecycle.setForeground));
}

function getRenderedTitles() {
  return OfferCardLayout.mock.calls.map(([{ offer }]) => offer.title);
}

test("a Friday 22:00-02:00 offer shows Live now and passes the Now filter on Saturday at 01:00", async () => {
  const venue = await backend.createVenue();
  await backend.createOffer(venue, { title: "Offer 1", ...FRIDAY_NIGHT });
  await backend.createOffer(venue, { title: "Offer 2", ...MONDAY_LUNCH });
  await renderApp({ account, now: "2027-01-16T01:00+01:00" });
  await fillField(SEARCH_LABEL, venue.name);
  await screen.findByText("Offer 2");

  await pressControl("Now", "checkbox");

  expect(getShownOfferTitles()).toEqual(["Offer 1"]);
  const card = screen.getByRole("button", { name: new RegExp(`^${venue.name},`) });
  expect(within(card).getByText("Live now")).toBeOnTheScreen();
});

test("Clear brings back the offers that the filters hid", async () => {
  await openOffers(buildCatalogVenues(1));
  await pressControl("Neighbourhood");
  await pressControl("Valby", "checkbox");
  await pressControl("Done");
  await screen.findByText("No offers match these filters");

  await pressControl("Clear");

  expect(await screen.findByText("Offer 1")).toBeOnTheScreen();
});

test("Later shows what is on after a shift", async () => {
  await openOffers([
    buildCatalogVenue(1, { offerFields: MONDAY_LUNCH }),
    buildCatalogVenue(2, { offerFields: FRIDAY_NIGHT })
  ]);

  await pressControl("Later");
  await pressControl("Sat 01:00", "radio");

  expect(getShownOfferTitles()).toEqual(["Offer 2"]);
});

test("Nearest asks for the position and shows each distance", async () => {
  const location = createLocationStandIn({ position: { lat: 55.6728, lng: 12.5531 } });
  await openOffers(buildCatalogVenues(1), { device: createTestDevice({ location }) });

  await pressControl("Nearest", "checkbox");

  expect(await screen.findByText("Vesterbro · Cocktails · 400 m")).toBeOnTheScreen();
});

test("a minute's tick renders only the card whose badge changed", async () => {
  const { device } = await openOffers(
    [
      buildCatalogVenue(1),
      buildCatalogVenue(2, { offerFields: FRIDAY_NIGHT }),
      buildCatalogVenue(3, { offerFields: MONDAY_LUNCH })
    ],
    { now: "2027-01-16T01:10+01:00" }
  );
  OfferCardLayout.mockClear();

  device.clock.setNow("2027-01-16T01:41+01:00");
  returnToForeground(device);

  await screen.findByText("Live now · 19 min left");
  expect(getRenderedTitles()).toEqual(["Offer 2"]);
});

test("a keystroke renders none of the cards that stay", async () => {
  await openOffers([...buildCatalogVenues(3), buildCatalogVenue(4, { name: "Another bar" })]);
  await waitFor(() => expect(getShownOfferTitles()).toHaveLength(4));
  OfferCardLayout.mockClear();

  await fillField(SEARCH_LABEL, "ven");

  expect(getShownOfferTitles()).toEqual(["Offer 1", "Offer 2", "Offer 3"]);
  expect(getRenderedTitles()).toEqual([]);
});

test("an offer that is not live cannot be used, and says when it starts", async () => {
  await openOffers([buildCatalogVenue(1, { offerFields: FRIDAY_NIGHT })]);

  await pressControl(/^Venue 1,/);

  expect(await screen.findByText("Not on right now · Starts 22:00")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Use this offer" })).toBeDisabled();
});

test("the venue screen says so when the venue has no offer", async () => {
  const catalog = await createIsolatedCatalog(buildCatalogVenues(1));
  const { device } = await renderApp({ account, wrapServices: catalog.wrapServices });
  await pressControl(/^Venue 1,/);
  await pressControl(/^More from Venue 1/);
  await screen.findByText("1 offer");

  await catalog.saveVenues([buildCatalogVenue(1, { offers: [], catalogVersion: 2 })]);
  returnToForeground(device);

  expect(await screen.findByText("No offers right now")).toBeOnTheScreen();
});

test("a PDF menu opens in the system viewer", async () => {
  const { device } = await openMenu("https://lanterne.example/menu.pdf");

  expect(device.linking.openUrl).toHaveBeenCalledWith("https://lanterne.example/menu.pdf");
});

test("a web menu opens in the in-app browser", async () => {
  await openMenu("https://lanterne.example/menu");

  expect(await screen.findByTestId("web-view")).toHaveProp("source", {
    uri: "https://lanterne.example/menu"
  });
});
