import { drawPortrait } from "@fyraften/dev/demoData/drawPortrait.js";
import { changeAccess } from "@fyraften/dev/fixtures/accountFixtures.js";
import {
  createMemberWithPhoto,
  createProfileChange
} from "@fyraften/dev/fixtures/profileFixtures.js";
import { pickGalleryPhoto } from "../../support/pickGalleryPhoto.js";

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
  await phone.setAirplaneMode(true);
  await phone.press("Edit profile");
  await phone.capture("edit-profile-offline");

  await phone.press("Back");
  await phone.setAirplaneMode(false);
  await phone.page.getByRole("button", { name: "Sign-in address" }).click();
  await phone.capture("change-email");
}

export async function captureProfileReview({ backend, openPhone }) {
  const account = await createMemberWithPhoto(backend, {
    fullName: "Maria Østergaard",
    buffer: await drawPortrait("Maria", { hairStyle: "curls" })
  });
  await createProfileChange(backend, account, { fullName: LONG_NAME });
  await changeAccess(backend, account, { isReviewer: true });
  const phone = await openPhone({ account });
  await phone.openTab("Members");
  await phone.page.getByRole("button", { name: "New names and photos" }).click();
  await phone.getText("On the card").waitFor();
  await phone.capture("profile-changes");

  await phone.getText(LONG_NAME).scrollIntoViewIfNeeded();
  await phone.capture("profile-changes-own");

  await phone.page.getByRole("button", { name: "Decline M-" }).first().click();
  await phone.capture("profile-change-decline");

  await backend.call("withdrawProfileChange", account);
  await changeAccess(backend, account, { isReviewer: false });
}
