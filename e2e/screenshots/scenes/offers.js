import { createMember, createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { holdOneTimeReads } from "../../support/holdOneTimeReads.js";

const FRIDAY_NIGHT = "2027-01-15T22:41+01:00";
const SEARCH_LABEL = "Venue, food or street";

export async function captureOfferList({ openPhone }) {
  const phone = await openPhone({ login: "member" });
  await phone.getText("Live now").waitFor();
  await phone.capture("offers");

  await phone.press("Nearest", "checkbox");
  await phone.fill(SEARCH_LABEL, "nyhavn");
  await phone.capture("offers-search-nearest");
  await phone.press("Clear search");

  await phone.press("Later");
  await phone.capture("offers-later-sheet");
  await phone.press("Sat 03:00", "radio");
  await phone.capture("offers-later");

  await phone.press("Now", "checkbox");
  await phone.press("Neighbourhood");
  await phone.press("Valby", "checkbox");
  await phone.capture("offers-neighbourhood-sheet");
  await phone.press("Done");
  await phone.press("Cuisine");
  await phone.press("Sushi", "checkbox");
  await phone.press("Mexican", "checkbox");
  await phone.press("Done");
  await phone.setAirplaneMode(true);
  await phone.getText("No offers match these filters").waitFor();
  await phone.capture("offers-empty-offline");

  await phone.setAirplaneMode(false);
  await phone.press("Clear");
  await phone.press("Cuisine");
  await phone.capture("offers-cuisine-sheet");
}

export async function captureOfferDetail({ openPhone }) {
  const phone = await openPhone({ login: "member", now: FRIDAY_NIGHT });
  await openOffer(phone, "Late shift cocktails");
  await phone.capture("offer-detail");

  await phone.press("Menu");
  await phone.capture("offer-menu");
  await phone.press("Back");
  await phone.page.evaluate(() => {
    window.previewServices.WebView = (props) => void (window.webViewProps = props);
  });
  await phone.press("Menu");
  await phone.capture("offer-menu-loading");
  await phone.page.evaluate(() => window.webViewProps.onError());
  await phone.getText("The menu didn't load").waitFor();
  await phone.capture("offer-menu-failure");
  await phone.press("Back");
  await phone.getText("More from Bar Lanterne").scrollIntoViewIfNeeded();
  await phone.capture("offer-detail-scrolled");
  await phone.getText("More from Bar Lanterne").click();
  await phone.getText("2 offers").waitFor();
  await phone.capture("venue-detail");

  await phone.setAirplaneMode(true);
  await phone.restart();
  await openOffer(phone, "Plat du jour");
  await phone.capture("offer-detail-not-live-offline");
  await phone.press("Back");
  await openOffer(phone, "Late shift cocktails");
  await phone.press("Menu");
  await phone.getText("The menu is on the venue's own site, so it needs signal.").waitFor();
  await phone.capture("offer-menu-offline");
}

export async function captureCatalogStates({ backend, openPhone }) {
  const account = await createMember(backend, { fullName: "Amina Said" });
  const phone = await openPhone();
  const { failReads, answerReads } = await holdOneTimeReads(phone);
  await phone.signIn(account);
  await phone.page.getByRole("progressbar").first().waitFor();
  await phone.capture("offers-loading");

  await failReads();
  await phone.getText("This didn't load").waitFor();
  await phone.capture("offers-failure");

  await phone.setAirplaneMode(true);
  await phone.capture("offers-offline-first-start");

  await answerReads([]);
  await phone.setAirplaneMode(false);
  await phone.getText("No offers yet").waitFor();
  await phone.capture("offers-none");
}

export async function captureLongOffer({ backend, openPhone }) {
  const venue = await createVenue(backend, {
    name: "Restaurant Christianshavns Færgecafé og Smørrebrødskælder ved Wilders Kanal",
    kind: "restaurant",
    neighbourhood: "Christianshavn",
    cuisines: ["Middle Eastern", "Smørrebrød", "Vegetarian"],
    closedDates: ["2027-01-18", "2027-01-19"]
  });
  const offer = await createOffer(backend, venue, {
    title: "Seven servings of smørrebrød with matching akvavit and a tea",
    discountType: "fixed",
    discountValue: 1250.5,
    endDate: "2027-03-31",
    schedules: [
      { weekday: 5, startTime: "11:30", endTime: "15:00" },
      { weekday: 5, startTime: "17:00", endTime: "23:00" }
    ]
  });
  const phone = await openPhone({ account: await createMember(backend) });
  await phone.press("Favourites", "checkbox");
  await phone.getButton("Clear").waitFor();
  await phone.capture("offers-no-favourites");
  await phone.press("Clear");
  await phone.fill(SEARCH_LABEL, "akvavit and");
  await phone.getText(offer.title).waitFor();
  await phone.capture("offers-long");
  await phone.getText(offer.title).click();
  await phone.capture("offer-detail-long");
  await phone.press("On the map");
  await phone.getButton("See 1 offer").waitFor();
  await phone.capture("map-venue-sheet-long");
  await phone.openTab("Offers");
  await phone.getText(offer.title).click();

  await phone.getText(`More from ${venue.name}`).click();
  await createOffer(backend, venue, { ...offer, status: "paused" });
  await syncCatalog(phone);
  await phone.getText("No offers right now").waitFor();
  await phone.capture("venue-detail-no-offers");

  await backend.call("deactivateVenue", await createReviewer(backend), {
    venueId: venue.venueId,
    note: "Closed for good."
  });
  await syncCatalog(phone);
  await phone.getText("This venue isn't a partner right now").waitFor();
  await phone.capture("venue-gone");
  await phone.press("Back");
  await phone.getText("This offer isn't running").waitFor();
  await phone.capture("offer-gone");
}

// The app syncs on reconnect.
async function syncCatalog(phone) {
  await phone.setAirplaneMode(true);
  await phone.setAirplaneMode(false);
}

async function openOffer(phone, title) {
  await phone.fill(SEARCH_LABEL, title);
  await phone.getText(title).click();
  await phone.getText("When it runs").waitFor();
}
