import { readFile } from "node:fs/promises";
import {
  createMember,
  createReviewer,
  createUniqueEmail
} from "@fyraften/dev/fixtures/accountFixtures.js";
import { readInboxCode } from "@fyraften/dev/fixtures/signInFixtures.js";
import { buildVenueDetails } from "@fyraften/dev/fixtures/venueFixtures.js";
import { HOUR_MS, WEEKDAY_LABELS, formatMinuteOfDay, getCopenhagenTime } from "@fyraften/domain";
import { fillVenueDetails } from "../support/fillVenueDetails.js";
import { expect, test } from "../support/journeyTest.js";
import { pressRow } from "../support/pressRow.js";
import { confirmWithPin, openConfirmScreen } from "../support/redemptionSteps.js";

const PIN = "8305";

test("a venue joins, a member uses its overnight offer, and the export holds the row", async ({
  backend,
  openPhone
}) => {
  const { name } = buildVenueDetails();
  const email = createUniqueEmail();
  const member = await createMember(backend);
  const managerPhone = await openPhone();

  await test.step("the manager signs in and sends a partner request", async () => {
    await managerPhone.press("Become a partner");
    await managerPhone.fill("Your e-mail", email);
    await managerPhone.press("Send me a code");
    await expect(managerPhone.getText("Check your e-mail")).toBeVisible();
    await managerPhone.fill("6-digit code", await readInboxCode(backend, email));
    await managerPhone.press("Describe your venue");
    await fillVenueDetails(managerPhone, name);
    await managerPhone.fill("Your name", "Asta Lindqvist");
    await managerPhone.press("Send request");
    await expect(managerPhone.getText("Pending")).toBeVisible();
  });

  await test.step("the reviewer's approval opens the manager's dashboard", async () => {
    const reviewerPhone = await openPhone({ account: await createReviewer(backend) });
    await reviewerPhone.openTab("Venues");
    await pressRow(reviewerPhone, "Partner requests");
    await pressRow(reviewerPhone, name);
    await reviewerPhone.press("Approve");
    await expect(managerPhone.getText("0 of 3 done")).toBeVisible();
  });

  await test.step("the manager chooses a PIN and publishes an overnight offer", async () => {
    await pressRow(managerPhone, "Choose a PIN");
    await managerPhone.fill("New PIN", PIN);
    await managerPhone.press("Save PIN");
    await expect(managerPhone.getText("1 of 3 done")).toBeVisible();

    await pressRow(managerPhone, "Publish your first offer");
    await managerPhone.fill("Title", "Øl; after hours");
    await managerPhone.fill("Percent off", "25");
    await managerPhone.fill("Average bill (optional)", "198");
    await addWindow(managerPhone, getRunningOvernightWindow(backend.clock.getNow()));
    await expect(managerPhone.getText("Ends next day")).toBeVisible();
    await managerPhone.press("Publish");
    await expect(managerPhone.getButton("Edit Øl; after hours")).toBeVisible();
  });

  await test.step("a member has it confirmed with that PIN", async () => {
    const memberPhone = await openPhone({ account: member });
    await openConfirmScreen(memberPhone, { name });
    await confirmWithPin(memberPhone, PIN);
    await expect(memberPhone.getText("Confirmed")).toBeVisible();
  });

  await test.step("the exported file holds the redemption", async () => {
    await managerPhone.openTab("Redemptions");
    await expect(managerPhone.getText(member.memberNumber)).toBeVisible();
    const [download] = await Promise.all([
      managerPhone.page.waitForEvent("download"),
      managerPhone.press("Export CSV")
    ]);

    const [, ...rows] = (await readFile(await download.path(), "utf8")).trim().split("\r\n");
    expect(rows).toEqual([
      expect.stringContaining(`;"Øl; after hours";${member.memberNumber};49,50;`)
    ]);
  });
});

/** Returns a window of 23.5 hours that began before `now`, so the time of day does not matter. */
function getRunningOvernightWindow(now) {
  const { weekday, minuteOfDay } = getCopenhagenTime(new Date(now.getTime() - HOUR_MS));
  const endMinute = minuteOfDay - (minuteOfDay % 60);
  return {
    weekday,
    startTime: formatMinuteOfDay(endMinute + 30),
    endTime: formatMinuteOfDay(endMinute)
  };
}

async function addWindow(phone, { weekday, startTime, endTime }) {
  const day = WEEKDAY_LABELS[weekday];
  await phone.press(`Add hours on ${day}`);
  for (const [label, time] of [
    [`${day} from`, startTime],
    [`${day} until`, endTime]
  ]) {
    await phone.page.getByRole("button", { name: `${label},` }).click();
    await phone.fill(`${label} picker`, time);
    await phone.press("Done");
  }
}
