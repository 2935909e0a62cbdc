import { drawPortrait } from "@fyraften/dev/demoData/drawPortrait.js";
import { createUniqueEmail } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createMemberWithPhoto } from "@fyraften/dev/fixtures/profileFixtures.js";
import { captureRefusals } from "../../support/captureRefusals.js";
import { pickGalleryPhoto } from "../../support/pickGalleryPhoto.js";
import { pressRow } from "../../support/pressRow.js";

const LONG_NAME = "Maria Alexandra Konstantinopoulou-Østergaard de la Cruz y Fernández Kjærsgaard";

export async function captureEditProfile({ backend, openPhone }) {
  const account = await createMemberWithPhoto(backend, {
    fullName: "Liv Sandberg",
    buffer: await drawPortrait("Liv", { hairStyle: "long" })
  });
  const phone = await openPhone({ account, settings: { isCameraDenied: true } });
  await phone.press("Profile");
  await phone.press("Edit profile");
  await phone.press("Add photo with the camera");
  await phone.capture("edit-profile-camera-denied");

  await phone.updateSettings({ isCameraDenied: false });
  await phone.press("Add photo with the camera");
  await phone.capture("camera");

  await phone.press("Close the camera");
  await pickGalleryPhoto(phone, await drawPortrait("Liv", { hairStyle: "bob" }));
  await phone.fill("Full name", "Liv Sandberg Holt");
  await phone.capture("edit-profile");

  await phone.fill("Full name", "");
  await phone.press("Save");
  await phone.capture("edit-profile-invalid");
  await phone.press("Back");
  await phone.capture("edit-profile-discard");
  await phone.press("Keep editing");

  await phone.fill("Full name", LONG_NAME);
  await phone.press("Save");
  await phone.press("Edit profile");
  await phone.getText("Waiting for review").waitFor();
  await phone.capture("edit-profile-waiting");

  await backend.database.update(`profileChanges/${account.userId}`, {
    status: "rejected",
    reviewerNote: "We can't see your face clearly. Try a brighter photo."
  });
  await phone.getText("Change declined").waitFor();
  await phone.capture("edit-profile-declined");

  await phone.press("Back");
  await pressRow(phone, "Sign-in address");
  await phone.capture("change-email");

  await phone.fill("New e-mail", createUniqueEmail());
  await phone.press("Send a code");
  await phone.getText("Check your e-mail").waitFor();
  await phone.capture("change-email-code");
  await captureRefusals(phone, {
    functionName: "confirmEmailChange",
    sendRequest: () => phone.fill("6-digit code", "123456"),
    reasons: ["email_in_use"]
  });
}
