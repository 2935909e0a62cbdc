import { createRedeemableOffer } from "@fyraften/dev/fixtures/redemptionFixtures.js";
import { addPastRedemptions } from "@fyraften/dev/fixtures/reportFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { addCalendarDays } from "@fyraften/domain";
import { captureRefusals } from "../../support/captureRefusals.js";
import { scrollToTop } from "../../support/scrollToTop.js";

export async function captureBusyWeek({ openPhone }) {
  const phone = await openPhone({ login: "venueStaff" });
  await phone.openTab("Redemptions");
  await phone.getText("discounts used").waitFor();
  await phone.capture("week");

  await phone.press("View");
  await phone.capture("refused-entries");
  await phone.press("Close");
  await phone.press("Month", "radio");
  await phone.capture("month");
  await captureRefusals(phone, {
    functionName: "exportRedemptionsCsv",
    buttonName: "Export CSV",
    reasons: ["export_too_large"]
  });

  await phone.press("Today", "radio");
  await phone.setAirplaneMode(true);
  await phone.press("Export CSV");
  await phone.capture("today-offline");
}

export async function captureYear({ backend, openPhone }) {
  const parties = await createRedeemableOffer(backend, {
    venueFields: { name: "Restaurant Gammel Kongevejs Frokostkælder" },
    offerFields: {
      title: "Smørrebrød, snaps and a second round for the closing brigade",
      avgSpendDkk: 4250
    }
  });
  const visits = Array.from({ length: 200 }, (_, index) => ({
    ...parties,
    redeemedAt: `${addCalendarDays("2026-01-01", Math.round(Math.sqrt(index) * 25.5))}T19:05Z`,
    isOffline: index % 3 === 0
  }));
  await addPastRedemptions(backend, visits);

  const phone = await openPhone({ account: parties.venue.staff });
  await phone.openTab("Redemptions");
  await phone.press("Dates", "radio");
  await phone.capture("choose-dates");
  await phone.press("Last year", "radio");
  await phone.getText("discounts used").waitFor();
  await phone.capture("year");
  await scrollToTop(phone.getText("Sunday 27 December 2026"));
  await phone.capture("long-rows");

  await phone.press("Dates", "radio");
  await phone.press("Last month", "radio");
  await phone.getText("1–31 Dec 2026 · by day").waitFor();
  await phone.capture("whole-month");
}

export async function captureNoRedemptions({ backend, openPhone }) {
  const venue = await createVenue(backend, { name: "Kaffe & Kul", kind: "cafe" });
  const phone = await openPhone({ account: venue.staff });
  await phone.openTab("Redemptions");
  await phone.getText("No discounts used").waitFor();
  await phone.capture("empty");
}
