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
  await phone.press("Keep my account");
  await phone.press("Back");

  await phone.press("Sign out");
  await phone.capture("sign-out");
}

export async function captureOtherProfiles({ openPhone }) {
  const manager = await openPhone({ login: "manager" });
  await manager.openTab("Venue");
  await manager.press("Profile");
  await manager.capture("manager");
  await manager.setAirplaneMode(true);
  await manager.page.getByRole("button", { name: /^Download my data/ }).click();
  await manager.getText("Try again").evaluate((element) => element.scrollIntoView());
  await manager.capture("download-offline");

  const applicant = await openPhone({ login: "pending" });
  await applicant.press("Profile");
  await applicant.capture("applicant");
}
