import { createReviewer, createUniqueEmail } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createUniqueName } from "@fyraften/dev/fixtures/applicationFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { listRedemptions } from "@fyraften/dev/fixtures/redemptionFixtures.js";
import { readInboxCode } from "@fyraften/dev/fixtures/signInFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { formatCopenhagenTime } from "@fyraften/domain";
import { openApplication, submitApplication } from "../support/applicationSteps.js";
import { expect, test } from "../support/journeyTest.js";
import { confirmWithPin, openConfirmScreen } from "../support/redemptionSteps.js";

test("a new person applies, is approved and uses a discount, and the venue sees it", async ({
  backend,
  openPhone
}) => {
  const email = createUniqueEmail();
  const fullName = createUniqueName();
  const venue = await createVenue(backend);
  const offer = await createOffer(backend, venue);
  const phone = await openPhone();

  await test.step("signing up and submitting an application shows Pending", async () => {
    await phone.fill("Your e-mail", email);
    await phone.press("Send me a code");
    await expect(phone.getText("Check your e-mail")).toBeVisible();
    await phone.fill("6-digit code", await readInboxCode(backend, email));
    await submitApplication(phone, fullName);
    await expect(phone.getText("Pending")).toBeVisible();
  });

  const memberNumber =
    await test.step("approval gives a card with name, photo and number", async () => {
      const reviewerPhone = await openPhone({ account: await createReviewer(backend) });
      await openApplication(reviewerPhone, fullName);
      await reviewerPhone.press("Approve");
      const approvalToast = await reviewerPhone.page
        .getByText(`${fullName} is now`)
        .first()
        .textContent();
      const [assignedNumber] = approvalToast.match(/M-\d{6}/);

      await phone.openTab("Card");
      await expect(phone.getText(fullName)).toBeVisible();
      await expect(phone.getText(assignedNumber)).toBeVisible();
      await expect(phone.page.getByLabel(`Photo of ${fullName}`).locator("img")).toBeVisible();
      return assignedNumber;
    });

  await test.step("staff confirm a live offer with the venue's PIN", async () => {
    await phone.openTab("Offers");
    await openConfirmScreen(phone, venue);
    await confirmWithPin(phone, venue.pin);
    await expect(phone.getText("Confirmed")).toBeVisible();
  });

  await test.step("the venue's table shows the row", async () => {
    const [{ redeemedAt }] = await listRedemptions(backend, venue);
    const venuePhone = await openPhone({ account: venue.staff });
    await venuePhone.openTab("Redemptions");
    for (const text of [memberNumber, offer.title, formatCopenhagenTime(redeemedAt)]) {
      await expect(venuePhone.getText(text)).toBeVisible();
    }
  });
});
