import { createApplicationRepository } from "@fyraften/backend/database/repositories/applicationRepository.js";
import { getImageFilePath } from "@fyraften/backend/images/getImageFilePath.js";
import { createAccount, createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createApplicant, createUniqueName } from "@fyraften/dev/fixtures/applicationFixtures.js";
import { parseImageUrl } from "@fyraften/domain";
import sharp from "sharp";
import { openApplication, submitApplication } from "../support/applicationSteps.js";
import { expect, test } from "../support/journeyTest.js";

const CPR_NUMBER_PIXELS = { left: 300, top: 320, width: 200, height: 32 };
const MAX_BLACK_LEVEL = 16;

test("a complete application shows as pending, and its stored proof hides the CPR number", async ({
  backend,
  openPhone
}) => {
  const account = await createAccount(backend);
  const phone = await openPhone({ account });

  await submitApplication(phone, createUniqueName());

  await expect(phone.getText("Pending")).toBeVisible();
  const { proofUrl } = await findLatestAttempt(backend, account);
  const proof = await backend.fileStore.readFile(getImageFilePath(parseImageUrl(proofUrl), "full"));
  const pixels = await sharp(proof).extract(CPR_NUMBER_PIXELS).greyscale().raw().toBuffer();
  expect(Math.max(...pixels)).toBeLessThan(MAX_BLACK_LEVEL);
});

test("a rejected applicant sees the note and resubmits the prefilled form", async ({
  backend,
  openPhone
}) => {
  const applicant = await createApplicant(backend);
  const phone = await openPhone({ account: applicant });
  const reviewerPhone = await openPhone({ account: await createReviewer(backend) });

  await openApplication(reviewerPhone, applicant.fullName);
  await reviewerPhone.press("Reject");
  await reviewerPhone.fill("Note to the applicant", "Which Salt & Siv is it?");
  await reviewerPhone.press("Reject and send note");

  await expect(phone.getText("Which Salt & Siv is it?")).toBeVisible();
  await phone.press("Resubmit");
  await expect(phone.page.getByLabel("Full name")).toHaveValue(applicant.fullName);
  await phone.press("Submit application");
  await expect(phone.getText("Pending")).toBeVisible();
});

function findLatestAttempt({ database }, { userId }) {
  return createApplicationRepository(database).findLatestAttempt(userId);
}
