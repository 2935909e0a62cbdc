import { drawPortrait } from "@fyraften/dev/demoData/drawPortrait.js";
import { createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import {
  createMemberWithPhoto,
  createProfileChange
} from "@fyraften/dev/fixtures/profileFixtures.js";
import { readInboxCode, readLatestMail } from "@fyraften/dev/fixtures/signInFixtures.js";
import { expect, test } from "../support/journeyTest.js";
import { pickGalleryPhoto } from "../support/pickGalleryPhoto.js";

// Other tests leave changes in the shared queue, so this one is dated first to be on screen.
async function openProfileChanges({ backend, openPhone, member }) {
  await backend.database.update(`profileChanges/${member.userId}`, { submittedAt: new Date(0) });
  const phone = await openPhone({ account: await createReviewer(backend) });
  await phone.openTab("Members");
  await phone.page.getByRole("button", { name: "New names and photos" }).click();
  return phone;
}

test("a member signs in, sends a new name and photo, and sees them once approved", async ({
  backend,
  openPhone
}) => {
  const member = await createMemberWithPhoto(backend, { fullName: "Liv Sandberg" });
  const phone = await openPhone();
  await phone.fill("Your e-mail", ` ${member.email.toUpperCase()} `);
  await phone.press("Send me a code");
  await expect(phone.getText("Check your e-mail")).toBeVisible();
  await phone.fill("6-digit code", await readInboxCode(backend, member.email));

  await phone.press("Profile");
  await phone.press("Edit profile");
  await pickGalleryPhoto(phone, await drawPortrait("Liv"));
  await phone.fill("Full name", "Liv Holt");
  await phone.press("Save");
  await expect(phone.getText("Sent for review. Your card keeps working.")).toBeVisible();
  await expect(phone.getText("Liv Sandberg")).toBeVisible();

  const reviewerPhone = await openProfileChanges({ backend, openPhone, member });
  await reviewerPhone.press(`Approve ${member.memberNumber}`);

  await expect(phone.getText("Liv Holt")).toBeVisible();
  const { photoUrl } = await backend.database.get(`members/${member.userId}`);
  expect(photoUrl).not.toBe(member.photoUrl);
});

test("a member reads why a new name was declined, in the app and by mail", async ({
  backend,
  openPhone
}) => {
  const member = await createMemberWithPhoto(backend);
  await createProfileChange(backend, member, { fullName: "DJ Negroni" });
  const reviewerPhone = await openProfileChanges({ backend, openPhone, member });

  await reviewerPhone.press(`Decline ${member.memberNumber}`);
  await reviewerPhone.fill("Note to the member", "Use the name on your <b>payslip</b>.");
  await reviewerPhone.press("Decline and send the note");

  const phone = await openPhone({ account: member });
  await phone.press("Profile");
  await phone.press("Edit profile");
  await expect(phone.getText("Use the name on your <b>payslip</b>.")).toBeVisible();
  await expect
    .poll(async () => (await readLatestMail(backend, member.email))?.html)
    .toContain("Use the name on your &lt;b&gt;payslip&lt;/b&gt;.");
});
