import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";

const FRIDAY_NIGHT = "2027-01-15T22:41+01:00";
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
  await phone.page.getByRole("button", { name: /^Bar Lanterne, Bar/ }).click();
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

  await phone.page.getByRole("button", { name: /^2 venues/ }).click();
  await phone.getText("2 venues here").waitFor();
  await phone.capture("map-shared-spot");
}

export async function captureLocationProblems({ openPhone }) {
  const deniedPhone = await openMap(openPhone, { answer: "denied" });
  await deniedPhone.press("Near me");
  await deniedPhone.capture("map-location-denied");

  const distantPhone = await openMap(openPhone, { position: AARHUS });
  await distantPhone.press("Zoom out");
  await distantPhone.press("Near me");
  await distantPhone.capture("map-outside-city");
}

export async function captureMapStates({ backend, openPhone }) {
  const phone = await openPhone({ now: FRIDAY_NIGHT });
  await phone.page.evaluate(() => {
    window.catalogRead = Promise.withResolvers();
    window.previewServices.database.read = () => window.catalogRead.promise;
  });
  await phone.signIn(await createMember(backend));
  await phone.openTab("Map");
  await phone.getText("Finding venues").waitFor();
  await phone.capture("map-loading");

  await phone.page.evaluate(() => window.catalogRead.reject({ reason: "unavailable" }));
  await phone.capture("map-failure");

  await phone.setAirplaneMode(true);
  await phone.capture("map-offline-first-start");
}

export async function capturePositionField({ openPhone }) {
  const phone = await openPhone({
    login: "venueStaff",
    settings: { location: { answer: "denied" } }
  });
  await phone.openTab("Venue");
  await phone.getText("Edit details").click();
  await phone.getButton("Map of the position").scrollIntoViewIfNeeded();
  await phone.capture("position-field");

  await phone.press("Move the pin");
  await phone.capture("position-picker");
  await phone.press("Use this spot");

  await phone.fill("Coordinates", "56.1567, 10.2108");
  await phone.press("Use my location");
  await phone.getText("Those coordinates are outside Copenhagen.").scrollIntoViewIfNeeded();
  await phone.capture("position-field-refusals");
}

async function openMap(openPhone, location) {
  const phone = await openPhone({ login: "member", now: FRIDAY_NIGHT, settings: { location } });
  await phone.openTab("Map");
  await phone.page.getByTestId("map-marker").first().waitFor();
  return phone;
}
