import {
  createRedeemableOffer,
  listRedemptions
} from "@fyraften/dev/fixtures/redemptionFixtures.js";
import { startEmulatorProxy } from "@fyraften/dev/standIns/startEmulatorProxy.js";
import { formatCopenhagenTime, getRedemptionReference, MINUTE_MS } from "@fyraften/domain";
import { expect, test } from "../support/journeyTest.js";
import {
  confirmWithPin,
  openConfirmScreen,
  openHistory,
  typePin
} from "../support/redemptionSteps.js";

test("the right PIN shows the tick, adds 80 to the profile and reaches the venue's table", async ({
  backend,
  openPhone
}) => {
  const { member, venue } = await createRedeemableOffer(backend);
  const phone = await openPhone({ account: member });
  await openConfirmScreen(phone, venue);

  await confirmWithPin(phone, venue.pin);

  await expect(phone.getText("Confirmed")).toBeVisible();
  const [row] = await listRedemptions(backend, venue);
  const reference = getRedemptionReference(row.clientId);
  await expect(phone.getText(reference)).toBeVisible();

  await phone.press("Done");
  await phone.press("Profile");
  await expect(phone.getButton("History: 80 kr saved so far, 1 visit")).toBeVisible();

  await phone.signIn(venue.staff);
  await phone.openTab("Redemptions");
  await expect(phone.getText(formatCopenhagenTime(row.redeemedAt))).toBeVisible();
  await expect(phone.page.getByText(reference)).toBeVisible();
});

test("three wrong PINs disable Confirm for 5 minutes, across a restart", async ({
  backend,
  openPhone
}) => {
  const { member, venue } = await createRedeemableOffer(backend);
  const phone = await openPhone({ account: member });
  await openConfirmScreen(phone, venue);

  for (let index = 0; index < 3; index += 1) {
    await confirmWithPin(phone, "0000");
    await expect(phone.getText("PIN not recognised")).toBeVisible();
  }
  await expect(phone.page.getByText(/^Try again in [45]:/)).toBeVisible();
  await phone.restart();
  await openConfirmScreen(phone, venue);

  await expect(phone.getText("Too many wrong PINs")).toBeVisible();
  await expect(phone.getButton("Confirm")).toBeDisabled();

  await phone.page.evaluate(
    (durationMs) => window.previewServices.clock.advance(durationMs),
    5 * MINUTE_MS
  );
  await typePin(phone, venue.pin);
  await expect(phone.getButton("Confirm")).toBeEnabled();
});

test("a confirmation made with the emulators unreachable is stored exactly once when they return", async ({
  backend,
  openPhone
}) => {
  const proxy = await startEmulatorProxy();
  try {
    const { member, venue } = await createRedeemableOffer(backend);
    const phone = await openPhone({ account: member, settings: { ports: proxy.ports } });
    await openConfirmScreen(phone, venue);
    await expect(phone.getText(member.memberNumber)).toBeVisible();

    await proxy.closePorts();
    await confirmWithPin(phone, venue.pin);
    await expect(phone.getText("Saved offline")).toBeVisible();
    await phone.restart();
    await openHistory(phone);
    await expect(phone.getText("Waiting for signal")).toBeVisible();
    expect(await listRedemptions(backend, venue)).toEqual([]);

    await proxy.openPorts();
    await phone.press("Back");

    await expect(phone.getText(`Your discount at ${venue.name} is now recorded.`)).toBeVisible();
    expect(await listRedemptions(backend, venue)).toMatchObject([{ isOffline: true }]);
  } finally {
    await proxy.closePorts();
  }
});
