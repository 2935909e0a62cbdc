import { createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { addColleague, createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { captureRefusals } from "../../support/captureRefusals.js";
import { pressRow } from "../../support/pressRow.js";

export async function captureSettings({ backend, openPhone }) {
  const venue = await createVenue(backend, {
    name: "Bar Måneskin",
    cuisines: ["Cocktails", "Wine"],
    menuUrl: "https://maaneskin.example/menu",
    closedDates: ["2027-02-01", "2027-12-24", "2027-12-25", "2027-12-26"]
  });
  await createOffer(backend, venue);
  const phone = await openPhone({ account: venue.staff, now: "2027-01-16T01:00+01:00" });
  await phone.openTab("Venue");
  await phone.getText("Closed tonight").waitFor();
  await phone.capture("tab");
  await phone.press("Closed tonight", "switch");
  await phone.getText("Next: Fri 15 Jan").waitFor();
  await phone.getButton("Close Sat too").scrollIntoViewIfNeeded();
  await phone.capture("closed-tonight");

  await pressRow(phone, "Closed dates");
  await phone.capture("closed-dates");
  await phone.press("Add closed dates");
  await phone.capture("add-closed-dates");
  await phone.press("Close");
  await phone.press("Back");

  await phone.getText("Test the PIN").scrollIntoViewIfNeeded();
  await phone.capture("tab-pin");
  await pressRow(phone, "Test the PIN");
  await phone.fill("PIN", venue.pin);
  await phone.press("Test");
  await phone.getText("That's the right PIN.").waitFor();
  await phone.capture("test-pin");
  await phone.fill("PIN", "8305");
  await phone.press("Test");
  await phone.getText("PIN not recognised").waitFor();
  await phone.capture("test-pin-wrong");
  await phone.press("Close");

  await pressRow(phone, "Edit details");
  await phone.capture("edit-details");
  await phone.press("Back");
  await pressRow(phone, "Add a photo");
  await phone.capture("photo");
}

export async function capturePhotograph({ openPhone }) {
  const phone = await openPhone({ login: "venueStaff" });
  await phone.openTab("Venue");
  await phone.getText("Closed tonight").waitFor();
  await phone.capture("tab");

  await pressRow(phone, "Shown on every offer");
  await phone.capture("photo");
  await phone.press("Back");

  await pressRow(phone, "Reset the PIN");
  await phone.capture("reset-pin");
}

export async function captureLongContent({ backend, openPhone }) {
  const venue = await createVenue(backend, {
    name: "Restaurant Gammel Kongevejs Frokostkælder og Vinstue ved Sankt Jørgens Sø",
    kind: "restaurant",
    cuisines: ["Smørrebrød", "Middle Eastern", "Vegetarian", "Seafood"]
  });
  const { venueId } = venue;
  const colleague = await addColleague(backend, venue);
  await addColleague(backend, venue, { email: `anne-marie.${venueId}@fyraften.test` });
  const phone = await openPhone({ account: venue.staff });
  await phone.openTab("Venue");
  await pressRow(phone, "Closed dates");
  await phone.capture("closed-dates-empty");
  await phone.press("Back");

  await pressRow(phone, "Who can open the dashboard");
  await phone.press(`Remove ${colleague.email}`);
  await phone.capture("remove-colleague");
  await captureRefusals(phone, {
    functionName: "removeStaff",
    buttonName: "Remove",
    reasons: ["last_staff_member"]
  });
  await phone.press("Remove");
  await phone.getButton("Reset PIN").waitFor();
  await phone.capture("staff");
  await phone.press("Invite by e-mail");
  await phone.fill("Their e-mail address", venue.staff.email);
  await phone.press("Send invitation");
  await phone.getText("That person is already on the staff list.").waitFor();
  await phone.capture("invitation-refused");
  await captureRefusals(phone, {
    functionName: "inviteStaff",
    buttonName: "Send invitation",
    reasons: ["staff_limit_reached", "invitation_limit_reached", "venue_limit_reached"]
  });
  await phone.press("Close");
  await phone.press("Discard");
  await phone.press("Back");

  const note = "Members found the door locked three nights running.";
  await backend.call("deactivateVenue", await createReviewer(backend), { venueId, note });
  await phone.getText("Deactivated").waitFor();
  await phone.setAirplaneMode(true);
  await phone.getText("Venue").scrollIntoViewIfNeeded();
  await phone.page.getByRole("alert").first().scrollIntoViewIfNeeded();
  await phone.capture("deactivated-offline");
}
