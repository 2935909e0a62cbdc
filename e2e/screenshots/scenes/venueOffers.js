import { createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { captureRefusals } from "../../support/captureRefusals.js";
import { scrollToTop } from "../../support/scrollToTop.js";

const LONG_TITLE = "Smørrebrød, snaps and a second round for the closing brigade";

export async function captureOfferList({ openPhone }) {
  const phone = await openPhone({ login: "venueStaff" });
  await phone.getText("Late shift cocktails").waitFor();
  await phone.capture("offers");
  await scrollToTop(phone.getText("Paused · 1"));
  await phone.capture("offers-paused-and-drafts");

  await captureRefusals(phone, {
    functionName: "setOfferStatus",
    buttonName: "Resume Oysters at the bar",
    reasons: ["offer_limit_reached", "offer_taken_down"]
  });

  await phone.setAirplaneMode(true);
  await phone.press("Resume Oysters at the bar");
  await phone.capture("offers-offline");
}

export async function captureOfferEditor({ openPhone }) {
  const phone = await openPhone({ login: "venueStaff" });
  await phone.press("Edit Late shift cocktails");
  await phone.capture("editor");
  await scrollToTop(phone.getText("Estimated saving"));
  await phone.capture("editor-chart");

  await phone.press("Sunday all day", "checkbox");
  await scrollToTop(phone.getText("Title"));
  await phone.press("Save changes");
  await phone.capture("editor-overlap");
  await phone.press("Copy Friday to other days");
  await phone.press("Thursday", "checkbox");
  await phone.capture("editor-copy-hours");
  await phone.press("Copy to 1 day");

  await scrollToTop(phone.getText("Last day (optional)"));
  await phone.capture("editor-details");
  await phone.press("Back");
  await phone.capture("editor-discard");
}

export async function captureFirstOffer({ backend, openPhone }) {
  const venue = await createVenue(backend, { name: "Kaffe & Kul", kind: "cafe", pin: null });
  const phone = await openPhone({ account: venue.staff });
  await phone.getText("No offers yet").waitFor();
  await phone.capture("offers-empty");

  await phone.press("New offer");
  await phone.capture("editor-new");
  await phone.press("Publish");
  await phone.capture("editor-errors");

  await phone.fill("Title", "Flat white before the shift");
  await phone.fill("Percent off", "30");
  await phone.press("Publish");
  await phone.capture("editor-no-hours");
  await phone.press("Add hours on Monday");
  await Promise.all([
    phone.page.waitForResponse(
      (response) => response.url().endsWith("/saveOffer") && !response.ok()
    ),
    phone.press("Publish")
  ]);
  await phone.capture("editor-pin-refusal");
}

export async function captureTakenDownOffer({ backend, openPhone }) {
  const venue = await createVenue(backend, { name: "Restaurant Gammel Kongevejs Frokostkælder" });
  await createOffer(backend, venue, { title: "Christmas lunch", endDate: "2026-12-23" });
  const { offerId } = await createOffer(backend, venue, {
    title: LONG_TITLE,
    discountType: "fixed",
    discountValue: 1250.5
  });
  await backend.call("takeDownOffer", await createReviewer(backend), {
    venueId: venue.venueId,
    offerId,
    note: "Members were charged the full price. Please check the amount."
  });

  const phone = await openPhone({ account: venue.staff });
  await phone.getText(LONG_TITLE).waitFor();
  await phone.capture("offers-taken-down");
  await phone.press(`Edit ${LONG_TITLE}`);
  await phone.capture("editor-taken-down");
}
