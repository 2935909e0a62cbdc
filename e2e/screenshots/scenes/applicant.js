import { createAccount } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createApplicant, deleteApplications } from "@fyraften/dev/fixtures/applicationFixtures.js";
import { CPR_NUMBER_AREA, dragOverProof, fillApplication } from "../../support/applicationSteps.js";
import { captureRefusals } from "../../support/captureRefusals.js";

const PAY_AREA = { from: { x: 0.7, y: 0.48 }, to: { x: 0.94, y: 0.87 } };
const LONG_NAME = "Anne-Marie Wilhelmina Østergaard-Kristoffersen de la Cruz y Fernández O'Neill";
const LONG_WORKPLACE =
  "Restaurant and wine bar at the top of the old harbour master's house in Nordhavn";

export async function captureApplicationForm({ backend, openPhone }) {
  const phone = await openPhone({
    account: await createAccount(backend),
    settings: { isCameraDenied: true }
  });
  await phone.getButton("Submit application").waitFor();
  await phone.capture("application-empty");
  await phone.setAirplaneMode(true);
  await phone.page.getByText("You're offline").waitFor();
  await phone.capture("application-offline");
  await phone.setAirplaneMode(false);

  await phone.press("Submit application");
  await phone.press("Add photo with the camera");
  await phone.getText("Enter your full name.").waitFor();
  await phone.capture("application-invalid");

  await fillApplication(phone, "Ida Vestergaard");
  await phone.getButton("Add box").waitFor();
  await phone.capture("application-cover-empty");
  await dragOverProof(phone, PAY_AREA);
  await dragOverProof(phone, CPR_NUMBER_AREA);
  await phone.capture("application-cover-boxes");
  await phone.press("Zoom in");
  await phone.capture("application-cover-zoomed");

  await phone.press("Done");
  await phone.getText("Become a partner").scrollIntoViewIfNeeded();
  await phone.capture("application-proof");

  await phone.page.route("**/uploadImage", (route) => route.abort());
  await phone.press("Submit application");
  await phone.getButton("Try again").waitFor();
  await phone.capture("application-upload-failed");
  await phone.page.unroute("**/uploadImage");
  await captureRefusals(phone, {
    functionName: "uploadImage",
    buttonName: "Submit application",
    reasons: ["upload_limit_reached"]
  });
  await captureRefusals(phone, {
    functionName: "submitApplication",
    buttonName: "Submit application",
    reasons: ["application_pending", "already_member"]
  });

  await phone.setAirplaneMode(true);
  await phone.press("Submit application");
  await phone.page.getByText("You need a connection").waitFor();
  await phone.capture("application-offline-refused");
}

export async function captureStatus({ backend, openPhone }) {
  const phone = await openPhone({ login: "pending" });
  await phone.getText("Pending").waitFor();
  await phone.capture("pending");

  const rejectedPhone = await openPhone({ login: "rejected" });
  await rejectedPhone.getText("Rejected").waitFor();
  await rejectedPhone.capture("rejected");
  await rejectedPhone.press("Resubmit");
  await rejectedPhone.getButton("Submit application").waitFor();
  await rejectedPhone.capture("application-prefilled");
  await rejectedPhone.fill("Current workplace", LONG_WORKPLACE);
  await rejectedPhone.fill("Full name", LONG_NAME);
  await rejectedPhone.capture("application-long");

  const account = await createApplicant(backend, {
    fullName: LONG_NAME,
    workplace: LONG_WORKPLACE
  });
  const longNamePhone = await openPhone({ account });
  await longNamePhone.getText("Pending").waitFor();
  await longNamePhone.capture("pending-long");

  // A real approval replaces this screen with the card as soon as the claims arrive.
  await backend.database.update(`applications/${account.applicationId}`, {
    status: "approved",
    decidedAt: backend.clock.getNow()
  });
  await longNamePhone.getText("Approved").waitFor();
  await longNamePhone.capture("approved");
  await deleteApplications(backend, [account.applicationId]);
}

export async function captureSuspended({ openPhone }) {
  const phone = await openPhone({ login: "suspended" });
  await phone.page.getByText("From the club").waitFor();
  await phone.capture("suspended");
}
