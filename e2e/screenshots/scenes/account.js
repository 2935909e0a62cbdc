import { captureRefusals } from "../../support/captureRefusals.js";
import { pressRow } from "../../support/pressRow.js";
import { scrollToTop } from "../../support/scrollToTop.js";

export async function captureMemberProfile({ openPhone }) {
  const phone = await openPhone({ login: "member" });
  await phone.press("Profile");
  await phone.getText("Edit profile").waitFor();
  await phone.capture("profile");
  await phone.getText("Sign out").scrollIntoViewIfNeeded();
  await phone.capture("profile-end");

  await phone.press("Privacy notice");
  await phone.capture("privacy");
  await phone.press("Back");
  await phone.press("Terms");
  await phone.capture("terms");
  await phone.press("Back");

  await phone.press("Delete my data");
  await phone.capture("delete");
  await phone.press("Delete my data");
  await phone.capture("delete-confirm");
  await phone.page.route("**/requestDeletion", (route) => route.abort());
  await phone.press("Delete everything");
  await phone.page.getByRole("alert").filter({ visible: true }).waitFor();
  await phone.capture("delete-failure");
  await phone.press("Keep my account");
  await phone.press("Back");
  await phone.setAirplaneMode(true);
  await phone.getText("Freja Holm").scrollIntoViewIfNeeded();
  await phone.capture("profile-offline");

  await phone.press("Sign out");
  await phone.capture("sign-out");
}

export async function captureOtherProfiles({ openPhone }) {
  const manager = await openPhone({ login: "manager" });
  await manager.openTab("Venue");
  await manager.press("Profile");
  await manager.capture("manager");
  await manager.setAirplaneMode(true);
  await pressRow(manager, "Download my data");
  await scrollToTop(manager.getText("Your data"));
  await manager.capture("download-offline");
  await manager.setAirplaneMode(false);
  await captureRefusals(manager, {
    functionName: "exportPersonalData",
    sendRequest: () => pressRow(manager, "Download my data"),
    reasons: ["data_export_limit"]
  });

  const applicant = await openPhone({ login: "pending" });
  await applicant.press("Profile");
  await applicant.capture("applicant");
}

export async function captureSuspendedOffline({ openPhone }) {
  const phone = await openPhone({ login: "suspended" });
  await phone.page.getByText("From the club").waitFor();
  await phone.setAirplaneMode(true);
  await phone.capture("suspended-offline");
}
