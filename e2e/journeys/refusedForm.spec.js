import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { expect, test } from "../support/journeyTest.js";

test("staff who publish an offer without hours are scrolled down to that error", async ({
  backend,
  openPhone
}) => {
  const venue = await createVenue(backend);
  const phone = await openPhone({ account: venue.staff, viewport: { width: 320, height: 568 } });
  await phone.press("New offer");
  await phone.fill("Percent off", "30");
  await phone.fill("Title", "Late drinks");

  await phone.press("Publish");

  await expect(phone.getText("Choose when the offer runs before you publish it.")).toBeInViewport();
});
