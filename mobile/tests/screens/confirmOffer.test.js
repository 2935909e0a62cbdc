import {
  formatCopenhagenDateTime,
  formatCopenhagenTime,
  getRedemptionReference,
  HOUR_MS,
  MINUTE_MS
} from "@fyraften/domain";
import { screen, waitFor } from "@testing-library/react-native";
import { confirmWithPin, openConfirmScreen, typePin } from "../support/redemptionActions";
import { renderApp } from "../support/renderApp";
import { openTab, pressControl } from "../support/userActions";

const WRONG_PIN = "0000";

async function startAtConfirmScreen(options) {
  const fixture = await backend.createRedeemableOffer();
  const app = await renderApp({ account: fixture.member, ...options });
  await openConfirmScreen(fixture.venue);
  return { ...fixture, app };
}

function getFastClockMs() {
  return backend.clock.getNow().getTime() + 2 * HOUR_MS;
}

test("the right PIN shows the tick, and the venue's table lists the redemption with its time", async () => {
  const { app, venue } = await startAtConfirmScreen();

  await confirmWithPin(venue.pin);

  expect(await screen.findByText("Confirmed")).toBeOnTheScreen();
  const [{ clientId, redeemedAt }] = await backend.listRedemptions(venue);
  expect(screen.getByText(getRedemptionReference(clientId))).toBeOnTheScreen();
  expect(app.device.haptics.playSuccess).toHaveBeenCalledTimes(1);

  await app.close();
  await renderApp({ account: venue.staff });
  await openTab("Redemptions");
  expect(await screen.findByText(new RegExp(getRedemptionReference(clientId)))).toBeOnTheScreen();
  expect(screen.getByText(formatCopenhagenTime(redeemedAt))).toBeOnTheScreen();
});

test("redeeming 20% of an average spend of 400 adds 80 to the profile's total", async () => {
  const { venue } = await startAtConfirmScreen();

  await confirmWithPin(venue.pin);

  expect(await screen.findByText("That makes 80 kr saved since you joined.")).toBeOnTheScreen();
  await pressControl("Done");
  await pressControl("Profile");
  expect(await screen.findByLabelText("History: 80 kr saved so far, 1 visit")).toBeOnTheScreen();
});

test("three wrong PINs disable Confirm for 5 minutes, across a restart", async () => {
  const { app, venue } = await startAtConfirmScreen();
  for (const expectedHint of ["2 tries left", "1 try left", /^Try again in [45]:/]) {
    await confirmWithPin(WRONG_PIN);
    await screen.findByText(expectedHint);
  }
  expect(await screen.findByText("PIN not recognised")).toBeOnTheScreen();

  app.device.clock.advance(3 * MINUTE_MS);
  await app.restart();
  await openConfirmScreen(venue);
  await screen.findByText("Too many wrong PINs");
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();

  app.device.clock.advance(2 * MINUTE_MS);
  await typePin(venue.pin);
  expect(screen.getByRole("button", { name: "Confirm" })).toBeEnabled();
});

test("a use from another phone replaces the keypad with Already used today", async () => {
  const fixture = await startAtConfirmScreen();

  await backend.redeemOffer(fixture);

  expect(await screen.findByRole("heading", { name: "Already used today" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Confirm" })).not.toBeOnTheScreen();
});

test("the screen stays awake only while the card is shown", async () => {
  const { keepAwake } = (await startAtConfirmScreen()).app.device;
  expect([keepAwake.activate.mock.calls.length, keepAwake.deactivate.mock.calls.length]).toEqual([
    1, 0
  ]);

  await pressControl("Close");

  await waitFor(() => expect(keepAwake.deactivate).toHaveBeenCalledTimes(1));
});

test("with the phone's clock 2 hours fast, the receipt shows the server's time", async () => {
  const { venue } = await startAtConfirmScreen({ now: getFastClockMs() });
  const earliestMs = backend.clock.getNow().getTime();

  await confirmWithPin(venue.pin);

  await screen.findByText("Confirmed");
  const [{ redeemedAt }] = await backend.listRedemptions(venue);
  expect(Math.abs(redeemedAt - earliestMs)).toBeLessThan(HOUR_MS);
  expect(screen.getByText(formatCopenhagenDateTime(redeemedAt))).toBeOnTheScreen();
});

test("with the phone's clock 2 hours fast, a notice says so", async () => {
  await renderApp({ account: await backend.createMember(), now: getFastClockMs() });

  expect(await screen.findByText("Your phone's clock is 2 hours fast")).toBeOnTheScreen();
});

test("a new member is welcomed on the card once", async () => {
  const app = await renderApp({ account: await backend.createMember() });
  await openTab("Card");
  await screen.findByText("Welcome to the club");

  await app.restart();
  await openTab("Card");

  await screen.findByText("Member number");
  expect(screen.queryByText("Welcome to the club")).not.toBeOnTheScreen();
});
