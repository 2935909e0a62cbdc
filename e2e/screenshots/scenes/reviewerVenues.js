import { randomInt } from "node:crypto";
import { createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import { findLoginAccount } from "@fyraften/dev/fixtures/loginFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { captureRefusals } from "../../support/captureRefusals.js";
import { pressRow } from "../../support/pressRow.js";
import { scrollToTop } from "../../support/scrollToTop.js";

const SEARCH_LABEL = "Name, street or area";

export async function captureDirectory({ openPhone }) {
  const phone = await openPhone({ login: "reviewer" });
  await phone.openTab("Venues");
  await phone.page.getByRole("button", { name: /^Partner requests, \d+ open/ }).waitFor();
  await phone.capture("directory");

  await pressRow(phone, "Partner requests");
  await phone.getText("Kaj & Kappe").waitFor();
  await phone.capture("requests");
  await pressRow(phone, "Kaj & Kappe");
  await phone.getButton("Approve").waitFor();
  await phone.capture("request");
  await phone.press("Decline");
  await phone.press("Decline request");
  await phone.capture("decline-without-note");
  await phone.press("Close");
  await phone.press("Back");
  await phone.press("Back");

  await phone.fill(SEARCH_LABEL, "zzz");
  await phone.getText("No venue matches").waitFor();
  await phone.capture("no-match");
  await phone.fill(SEARCH_LABEL, "lanterne");
  await pressRow(phone, "Bar Lanterne");
  await phone.getText("Published offers").waitFor();
  await phone.capture("venue");
  await phone.getText("Deactivate venue").scrollIntoViewIfNeeded();
  await phone.capture("venue-listings");
  await phone.press("Take down Staff party");
  await phone.press("Unsuitable", "checkbox");
  await phone.capture("take-down-event");
  await phone.press("Close");
  await phone.press("Discard");
  await pressRow(phone, "Deactivate venue");
  await phone.capture("deactivate");
  await phone.press("Close");
  await phone.press("Back");

  await phone.press("Add a venue");
  await phone.capture("new-venue");
}

export async function captureLongVenue({ backend, openPhone }) {
  const venue = await createVenue(backend, {
    name: `Værtshuset Christianshavns Frokostkælder og Vinstue ved Volden ${randomInt(100, 1000)}`,
    address: "Overgaden Neden Vandet 51B, baghuset, kælderen til venstre, 1414 København K",
    cuisines: ["Smørrebrød", "Middle Eastern", "Vegetarian", "Seafood"]
  });
  await createOffer(backend, venue, {
    title: "Three courses from the late kitchen, with wine and a coffee"
  });
  await createEvent(backend, venue, {
    title: "Natural wines of the Jura, poured by the people who make it"
  });
  const phone = await openPhone({ login: "reviewer" });
  await phone.openTab("Venues");
  await phone.fill(SEARCH_LABEL, "Værtshuset");
  await phone.getText("Partner requests").waitFor({ state: "hidden" });
  await phone.getText(venue.name).waitFor();
  await phone.capture("directory-long");

  await pressRow(phone, venue.name);
  await phone.getText("Take down").waitFor();
  await phone.capture("venue-long");
  await scrollToTop(phone.getText("Published offers"));
  await phone.capture("venue-listings-long");
  await phone.press("Back");

  await backend.call("deactivateVenue", await findLoginAccount(backend, "reviewer"), {
    venueId: venue.venueId,
    note: "Closed for renovation."
  });
  await phone.getText("Deactivated").waitFor();
  await phone.capture("directory-long-deactivated");
}

export async function captureDeactivatedVenue({ backend, openPhone }) {
  const { venueId, name, staff } = await createVenue(backend, {
    name: `Den Lukkede Luge ${randomInt(100, 1000)}`
  });
  await backend.call("deactivateVenue", await findLoginAccount(backend, "reviewer"), {
    venueId,
    note: "Members found the door locked three nights running."
  });
  const phone = await openPhone({ login: "reviewer" });
  await phone.openTab("Venues");
  await phone.fill(SEARCH_LABEL, name);
  await phone.getText("Partner requests").waitFor({ state: "hidden" });
  await phone.getText("Deactivated").waitFor();
  await phone.capture("directory-deactivated");

  await pressRow(phone, name);
  await phone.getButton("Reactivate").waitFor();
  await phone.capture("deactivated");
  await scrollToTop(phone.getText("Published offers"));
  await captureRefusals(phone, {
    functionName: "reactivateVenue",
    buttonName: "Reactivate",
    reasons: ["venue_has_no_staff"]
  });

  await backend.call("requestDeletion", staff);
  await pressRow(phone, "Who can open the dashboard");
  await phone.getText("Nobody runs this venue").waitFor();
  await phone.capture("staff-empty");
}
