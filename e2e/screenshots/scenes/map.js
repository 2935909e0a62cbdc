import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { holdOneTimeReads } from "../../support/holdOneTimeReads.js";
import { pressRow } from "../../support/pressRow.js";
import { scrollToTop } from "../../support/scrollToTop.js";

const FRIDAY_NIGHT = "2027-01-15T22:41+01:00";
const SMALL_VIEWPORT = { width: 320, height: 568 };
const OLD_TOWN = { lat: 55.6784, lng: 12.5728 };
const NYHAVN = { lat: 55.6792, lng: 12.5905 };
const AARHUS = { lat: 56.1567, lng: 10.2108 };

export async function captureMap({ openPhone }) {
  const phone = await openMap(openPhone, { position: OLD_TOWN });
  await phone.capture("map");

  await phone.press("Near me");
  await phone.page.getByLabel("You are here").waitFor();
  await phone.press("Zoom out");
  await phone.capture("map-near-me");

  await phone.press("Zoom in");
  await pressRow(phone, /^Bar Lanterne, Bar/);
  await phone.capture("map-venue-sheet");
  await phone.press("Close");

  await phone.press("Now", "checkbox");
  await phone.press("Neighbourhood");
  await phone.press("Nørrebro", "checkbox");
  await phone.press("Done");
  await phone.capture("map-filtered");

  await phone.press("Favourites", "checkbox");
  await phone.press("Cuisine");
  await phone.press("Sushi", "checkbox");
  await phone.press("Done");
  await phone.setAirplaneMode(true);
  await phone.capture("map-no-match-offline");
}

export async function captureNyhavn({ openPhone }) {
  const phone = await openMap(openPhone, { position: NYHAVN });
  await phone.press("Near me");
  await phone.page.getByLabel("You are here").waitFor();
  await phone.press("Zoom in");
  await phone.capture("map-nyhavn");

  await pressRow(phone, /^2 venues/);
  await phone.getText("2 venues here").waitFor();
  await phone.capture("map-shared-spot");
}

export async function captureLocationProblems({ openPhone }) {
  const deniedPhone = await openMap(openPhone, { answer: "denied" }, { viewport: SMALL_VIEWPORT });
  await deniedPhone.capture("map-opened-at-320");
  await deniedPhone.press("Near me");
  await deniedPhone.capture("map-location-denied");

  const distantPhone = await openMap(openPhone, { position: AARHUS });
  await distantPhone.press("Zoom out");
  await distantPhone.press("Near me");
  await distantPhone.capture("map-outside-city");
}

export async function captureMapStates({ backend, openPhone }) {
  const phone = await openPhone({ now: FRIDAY_NIGHT });
  const { failReads, answerReads } = await holdOneTimeReads(phone);
  await phone.signIn(await createMember(backend));
  await phone.openTab("Map");
  await phone.getText("Finding venues").waitFor();
  await phone.capture("map-loading");

  await failReads();
  await phone.capture("map-failure");

  await phone.setAirplaneMode(true);
  await phone.capture("map-offline-first-start");

  await answerReads([]);
  await phone.setAirplaneMode(false);
  await phone.getText("The first venues are on their way.").waitFor();
  await phone.capture("map-empty");
}

export async function capturePositionField({ openPhone }) {
  const phone = await openPhone({
    login: "venueStaff",
    settings: { location: { answer: "denied" } }
  });
  await phone.openTab("Venue");
  await phone.getText("Edit details").click();
  await scrollToTop(phone.getText("Position on the map"));
  await phone.capture("position-field");

  await phone.press("Move the pin");
  await phone.capture("position-picker");
  await phone.press("Use this spot");

  await phone.fill("Coordinates", "56.1567, 10.2108");
  await phone.press("Use my location");
  await phone.getText("Those coordinates are outside Copenhagen.").scrollIntoViewIfNeeded();
  await phone.capture("position-field-refusals");
}

async function openMap(openPhone, location, phoneOptions) {
  const phone = await openPhone({
    login: "member",
    now: FRIDAY_NIGHT,
    settings: { location },
    ...phoneOptions
  });
  await phone.openTab("Map");
  await phone.page.getByTestId("map-marker").first().waitFor();
  return phone;
}
