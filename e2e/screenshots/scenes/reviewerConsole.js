import { createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createApplicant } from "@fyraften/dev/fixtures/applicationFixtures.js";
import { openApplication } from "../../support/applicationSteps.js";

const pressButtonContaining = ({ page }, name) =>
  page.getByRole("button", { name }).first().click();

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
}

export async function captureMembers({ openPhone }) {
  const phone = await openPhone({ login: "reviewer" });
  await phone.openTab("Members");
  await phone.page
    .getByText(/^M-\d+/)
    .first()
    .waitFor();
  await phone.capture("review-members");

  await pressButtonContaining(phone, "Reports");
  await phone.getButton("View member").waitFor();
  await phone.capture("review-reports");

  await phone.press("View member");
  await phone.getButton("Suspend").waitFor();
  await phone.capture("review-member");

  await phone.press("Suspend");
  await phone.press("Suspend and send note");
  await phone.capture("review-suspend-without-note");
  await phone.press("Close");
  await phone.press("Back");
  await phone.press("Back");

  await phone.press("Suspended", "radio");
  await pressButtonContaining(phone, "Kasper Brandt");
  await phone.getButton("Reinstate").waitFor();
  await phone.capture("review-member-suspended");
}

export async function captureClub({ openPhone }) {
  const phone = await openPhone({ login: "reviewer" });
  await phone.openTab("Club");
  await phone.getText("You").waitFor();
  await phone.capture("review-club");

  await phone.press("Add a reviewer");
  await phone.fill("Their e-mail address", "reviewer@fyraften.test");
  await phone.press("Add reviewer");
  await phone.getText("That person is already a reviewer.").waitFor();
  await phone.capture("review-add-reviewer-refused");
  await phone.press("Close");

  await pressButtonContaining(phone, "Audit log");
  await phone.getText("Newest first").waitFor();
  await phone.capture("review-audit-log");
  await phone.press("Back");

  await pressButtonContaining(phone, "Deletion requests");
  await phone.getText("They run by themselves").waitFor();
  await phone.capture("review-deletions");

  await phone.press("Delete an account by address");
  await phone.capture("review-delete-by-address");
}
