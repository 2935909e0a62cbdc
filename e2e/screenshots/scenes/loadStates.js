import { findLoginAccount } from "@fyraften/dev/fixtures/loginFixtures.js";
import { captureLoadStates, holdReads } from "../../support/captureLoadStates.js";
import { pressRow } from "../../support/pressRow.js";

async function openHeldPhone({ backend, openPhone }, login, collectionNames) {
  const phone = await openPhone();
  await holdReads(phone, ...collectionNames);
  await phone.signIn(await findLoginAccount(backend, login));
  return phone;
}

export async function captureApplicantStates(scene) {
  const phone = await openHeldPhone(scene, "pending", ["applications", "partnerRequests"]);
  await phone.getText("Application").waitFor();
  await captureLoadStates(phone, "pending", "applications");

  await phone.press("Profile");
  await pressRow(phone, "Become a partner");
  await captureLoadStates(phone, "partner-request", "partnerRequests");
}

export async function captureVenueTabStates(scene) {
  const phone = await openHeldPhone(scene, "venueStaff", ["venues", "offers", "events"]);
  await phone.openTab("Venue");
  await captureLoadStates(phone, "venue", "venues");

  await phone.openTab("Offers");
  await phone.press("New offer");
  await phone.capture("offer-editor-loading");
  await phone.press("Back");
  await captureLoadStates(phone, "offers", "offers");

  await phone.openTab("Events");
  await captureLoadStates(phone, "events", "events");
}

export async function captureVenueDetailStates({ openPhone }) {
  const phone = await openPhone({ login: "venueStaff" });
  await phone.openTab("Events");
  await phone.getText("Staff party").waitFor();
  await holdReads(phone, "rsvps", "redemptions", "staff");
  await pressRow(phone, "Staff party");
  await captureLoadStates(phone, "guests", "rsvps");
  await phone.press("Back");

  await phone.openTab("Redemptions");
  await captureLoadStates(phone, "redemptions", "redemptions");

  await phone.openTab("Venue");
  await pressRow(phone, "Who can open the dashboard");
  await captureLoadStates(phone, "staff", "staff");
}

export async function captureApplicationReviewStates(scene) {
  const phone = await openHeldPhone(scene, "reviewer", ["applications"]);
  await phone.getText("Applications").waitFor();
  await captureLoadStates(phone, "queue", "applications");

  await holdReads(phone, "applications");
  await pressRow(phone, "Ida Vestergaard");
  await captureLoadStates(phone, "application", "applications");
}

export async function captureMemberReviewStates(scene) {
  const phone = await openHeldPhone(scene, "reviewer", ["memberReports", "profileChanges"]);
  await phone.getText("Ida Vestergaard").waitFor();
  await holdReads(phone, "members");
  await phone.openTab("Members");
  await captureLoadStates(phone, "members", "members");

  await pressRow(phone, "New names and photos");
  await captureLoadStates(phone, "profile-changes", "profileChanges");
  await phone.press("Back");

  await pressRow(phone, "Reports");
  await captureLoadStates(phone, "reports", "memberReports");

  await holdReads(phone, "members");
  await phone.press("View member");
  await captureLoadStates(phone, "member", "members");
}

export async function captureVenueReviewStates(scene) {
  const phone = await openHeldPhone(scene, "reviewer", ["venues", "partnerRequests"]);
  await phone.openTab("Venues");
  await captureLoadStates(phone, "venues", "venues");

  await pressRow(phone, "Partner requests");
  await captureLoadStates(phone, "requests", "partnerRequests");

  await holdReads(phone, "partnerRequests");
  await pressRow(phone, "Kaj & Kappe");
  await captureLoadStates(phone, "request", "partnerRequests");
  await phone.press("Back");
  await phone.press("Back");

  await phone.fill("Name, street or area", "lanterne");
  await phone.getText("Partner requests").waitFor({ state: "hidden" });
  await phone.getText("Bar Lanterne").waitFor();
  await holdReads(phone, "venues");
  await pressRow(phone, "Bar Lanterne");
  await captureLoadStates(phone, "venue", "venues");
}

export async function captureClubStates(scene) {
  const phone = await openHeldPhone(scene, "reviewer", ["auditEntries", "deletionRequests"]);
  const heldRoutes = [];
  await phone.page.route("**/listReviewers", (route) => void heldRoutes.push(route));
  await phone.openTab("Club");
  await phone.capture("club-loading");
  await heldRoutes[0].abort();
  await phone.getButton("Try again").waitFor();
  await phone.capture("club-failure");

  await pressRow(phone, "Audit log");
  await captureLoadStates(phone, "audit-log", "auditEntries");
  await phone.press("Back");

  await pressRow(phone, "Deletion requests");
  await captureLoadStates(phone, "deletions", "deletionRequests");
}
