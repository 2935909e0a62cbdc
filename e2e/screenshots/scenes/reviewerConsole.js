import {
  changeAccess,
  createAccount,
  createReviewer
} from "@fyraften/dev/fixtures/accountFixtures.js";
import { createApplicant, deleteApplications } from "@fyraften/dev/fixtures/applicationFixtures.js";
import { findLoginAccount } from "@fyraften/dev/fixtures/loginFixtures.js";
import { createPartnerRequest } from "@fyraften/dev/fixtures/venueFixtures.js";
import { openApplication } from "../../support/applicationSteps.js";
import { captureRefusals } from "../../support/captureRefusals.js";
import { pressRow } from "../../support/pressRow.js";
import { scrollToTop } from "../../support/scrollToTop.js";

export async function captureQueue({ openPhone }) {
  const phone = await openPhone({ login: "reviewer" });
  await phone.getText("Ida Vestergaard").waitFor();
  await phone.capture("review-queue");

  await phone.fill("Name or workplace", "zzz");
  await phone.getButton("Clear").waitFor();
  await phone.capture("review-queue-no-match");

  await openApplication(phone, "Freja Holm");
  await phone.page.getByText("Same name as member").waitFor();
  await phone.capture("review-application");

  await phone.press("Zoom in on the proof");
  await phone.press("Zoom in");
  await phone.capture("review-proof-zoomed");
  await phone.press("Close");

  await phone.press("Skip to the next application");
  await phone.getText("Earlier attempts").waitFor();
  await phone.capture("review-application-resubmitted");

  await phone.press("Reject");
  await phone.press("Too old", "checkbox");
  await phone.capture("review-reject");
  await phone.press("Close");
  await phone.press("Discard");

  await captureRefusals(phone, {
    functionName: "approveApplication",
    buttonName: "Approve",
    reasons: ["already_decided", "applicant_deleted"]
  });
  await phone.setAirplaneMode(true);
  await phone.press("Approve");
  await phone.getButton("Try again").waitFor();
  await phone.capture("review-application-offline");
}

export async function captureAlreadyDecided({ backend, openPhone }) {
  const { applicationId, fullName } = await createApplicant(backend, {
    fullName: "Anne-Marie Wilhelmina Østergaard-Kristoffersen de la Cruz y Fernández"
  });
  const reviewer = await createReviewer(backend);
  const phone = await openPhone({ login: "reviewer" });
  await phone.page.route("**/getImage/**", (route) => route.abort());
  await openApplication(phone, fullName);
  await phone.getText("The proof didn't load.").waitFor();
  await phone.capture("review-proof-failed");

  await backend.call("rejectApplication", reviewer, { applicationId, note: "Too old." });
  await backend.call("removeReviewer", reviewer, { reviewerUserId: reviewer.userId });
  await phone.getText("Already decided").waitFor();
  await phone.capture("review-already-decided");

  await deleteApplications(backend, [applicationId]);
  await phone.getText("This application is gone").waitFor();
  await phone.capture("review-application-gone");
}

export async function captureOwnSubmissions({ backend, openPhone }) {
  const account = await createAccount(backend);
  const { applicationId, fullName } = await createApplicant(backend, {
    account,
    fullName: "Signe Dahlgaard"
  });
  const { requestId, name } = await createPartnerRequest(backend, {
    requester: account,
    name: "Restaurant Gammel Kongevejs Frokostkælder og Vinstue ved Sankt Jørgens Sø"
  });
  await changeAccess(backend, account, { isReviewer: true });
  const phone = await openPhone({ account });
  await phone.fill("Name or workplace", fullName);
  await pressRow(phone, fullName);
  await phone.getText("This is your own application").waitFor();
  await phone.capture("review-own-application");
  await phone.press("Back");

  await phone.openTab("Venues");
  await pressRow(phone, "Partner requests");
  await pressRow(phone, name);
  await phone.page.getByText("This one is about you").waitFor();
  await phone.capture("review-own-request-long");

  const reviewer = await findLoginAccount(backend, "reviewer");
  await backend.call("declinePartnerRequest", reviewer, { requestId, note: "Already a partner." });
  await phone.getText("Already decided").waitFor();
  await phone.capture("review-request-already-decided");

  await backend.database.delete(`partnerRequests/${requestId}`);
  await phone.getText("This request is gone").waitFor();
  await phone.capture("review-request-gone");

  await deleteApplications(backend, [applicationId]);
  await changeAccess(backend, account, { isReviewer: false });
}

export async function captureClub({ backend, openPhone }) {
  const colleague = await createReviewer(backend);
  const phone = await openPhone({ login: "reviewer" });
  await phone.openTab("Club");
  await phone.getText("You").waitFor();
  await phone.capture("review-club");
  await phone.setAirplaneMode(true);
  await phone.capture("review-club-offline");
  await phone.setAirplaneMode(false);

  await phone.press("Add a reviewer");
  await phone.fill("Their e-mail address", "reviewer@fyraften.test");
  await phone.press("Add reviewer");
  await phone.getText("That person is already a reviewer.").waitFor();
  await phone.capture("review-add-reviewer-refused");
  await phone.press("Close");
  await phone.press("Discard");

  await phone.press(`Remove ${colleague.email}`);
  await captureRefusals(phone, {
    functionName: "removeReviewer",
    buttonName: "Remove reviewer",
    reasons: ["last_reviewer"]
  });
  await phone.press("Cancel");
  await changeAccess(backend, colleague, { isReviewer: false });
  await scrollToTop(phone.getText("Latest activity"));
  await phone.capture("review-latest-activity");

  await pressRow(phone, "Deletion requests");
  await phone.getText("They run by themselves").waitFor();
  await phone.press("Delete an account by address");
  await phone.capture("review-delete-by-address");
}
