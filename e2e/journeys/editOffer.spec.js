import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { expect, test } from "../support/journeyTest.js";

const SATURDAY_NIGHT = "2027-01-16T01:00+01:00";

test("staff extend an offer past midnight, and a member finds it live at 01:00", async ({
  backend,
  openPhone
}) => {
  const venue = await createVenue(backend);
  await createOffer(backend, venue, {
    title: "Friday dinner",
    schedules: [{ weekday: 5, startTime: "17:00", endTime: "22:00" }]
  });
  const staffPhone = await openPhone({ account: venue.staff });

  await staffPhone.press("Edit Friday dinner");
  await staffPhone.fill("Title", "Friday night");
  await staffPhone.fill("Percent off", "12,5");
  await staffPhone.press("Friday until, 22:00");
  await staffPhone.fill("Friday until picker", "02:00");
  await staffPhone.press("Done");
  await expect(staffPhone.getText("Ends next day")).toBeVisible();
  await staffPhone.press("Save changes");
  await expect(staffPhone.getText("Fri 17:00–02:00")).toBeVisible();

  const { page } = await openPhone({ account: await createMember(backend), now: SATURDAY_NIGHT });
  await page.getByPlaceholder("Venue, food or street").fill(venue.name);
  await expect(
    page.getByRole("button", { name: `${venue.name}, Friday night, 12.5% off, Live now` })
  ).toBeVisible();
});
