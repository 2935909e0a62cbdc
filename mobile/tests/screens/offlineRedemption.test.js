import { DAY_MS, MINUTE_MS } from "@fyraften/domain";
import { screen, waitFor } from "@testing-library/react-native";
import {
  confirmWithPin,
  openConfirmScreen,
  openHistory,
  openOfferDetail,
  waitUntilStored
} from "../support/redemptionActions";
import { renderApp } from "../support/renderApp";
import { openTab, pressControl } from "../support/userActions";

async function startAtConfirmScreen(options) {
  const fixture = await backend.createRedeemableOffer();
  const app = await renderApp({ account: fixture.member, ...options });
  await openConfirmScreen(fixture.venue);
  await waitUntilStored(app.device, fixture.member.memberNumber, fixture.venue.name);
  return { ...fixture, app, device: app.device };
}

async function confirmInAirplaneMode({ pin } = {}) {
  const fixture = await startAtConfirmScreen();
  fixture.device.connectivity.setOnline(false);
  await confirmWithPin(pin ?? fixture.venue.pin);
  await screen.findByText("Saved offline");
  await pressControl("Done");
  return fixture;
}

function findRecordedNotice(venue) {
  return screen.findByText(`Your discount at ${venue.name} is now recorded.`);
}

/** Returns a wrapServices whose recordRedemption calls run `replaceCall(send)`. */
function interceptConfirmations(replaceCall) {
  return ({ functions, ...services }) => ({
    ...services,
    functions: {
      ...functions,
      call(name, ...args) {
        const send = () => functions.call(name, ...args);
        return name === "recordRedemption" ? replaceCall(send) : send();
      }
    }
  });
}

test("a confirmation in airplane mode is stored exactly once when the network returns", async () => {
  const { device, venue } = await confirmInAirplaneMode();
  expect(await backend.listRedemptions(venue)).toEqual([]);

  device.connectivity.setOnline(true);

  expect(await findRecordedNotice(venue)).toBeOnTheScreen();
  expect(await backend.listRedemptions(venue)).toMatchObject([{ isOffline: true }]);
});

test("after two restarts without signal the entry still waits, and is then stored once", async () => {
  const { app, device, venue } = await confirmInAirplaneMode();
  const restartedApp = await app.restart();
  await restartedApp.services.auth.getUserId();
  await restartedApp.restart();
  await openHistory();
  expect(await screen.findByText("Waiting for signal")).toBeOnTheScreen();

  device.connectivity.setOnline(true);

  expect(await screen.findByText("1 visit")).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText("Waiting for signal")).not.toBeOnTheScreen());
  expect(await backend.listRedemptions(venue)).toHaveLength(1);
});

test("an app that is killed during the request ends with exactly one redemption", async () => {
  const wrapServices = interceptConfirmations((send) => send().then(() => new Promise(() => {})));
  const { app, venue } = await startAtConfirmScreen({ wrapServices });
  await confirmWithPin(venue.pin);
  await waitFor(async () => expect(await backend.listRedemptions(venue)).toHaveLength(1));

  await app.restart();

  expect(await findRecordedNotice(venue)).toBeOnTheScreen();
  expect(await backend.listRedemptions(venue)).toHaveLength(1);
});

test("a request that hangs ends in Saved offline, which turns to Confirmed when the resend arrives", async () => {
  let releaseResend;
  const resendRelease = new Promise((resolve) => (releaseResend = resolve));
  const { venue } = await startAtConfirmScreen({
    wrapServices: interceptConfirmations((send) => resendRelease.then(send))
  });

  await confirmWithPin(venue.pin);

  expect(await screen.findByText("Saved offline")).toBeOnTheScreen();
  releaseResend();
  expect(await screen.findByText("Confirmed")).toBeOnTheScreen();
});

test("a queued use counts as Already used today", async () => {
  const { venue } = await confirmInAirplaneMode();

  await openOfferDetail(venue);

  expect(await screen.findByText("Already used today")).toBeOnTheScreen();
});

test("a wrong PIN typed offline shows in History as Not recorded, with the reason", async () => {
  const { device } = await confirmInAirplaneMode({ pin: "0000" });
  await openHistory();

  device.connectivity.setOnline(true);

  expect(await screen.findByText("Not recorded")).toBeOnTheScreen();
  expect(screen.getByText("The PIN wasn't recognised.")).toBeOnTheScreen();
});

test("an entry from before a suspension is still recorded, and the suspended member is told", async () => {
  const { device, member, venue } = await confirmInAirplaneMode();
  // A request's transit time moves redeemedAt later, so the confirmation must be clearly earlier.
  device.clock.advance(MINUTE_MS);
  const input = { memberUserId: member.userId, note: "Lent the card to a friend." };
  await backend.call("suspendMember", await backend.createReviewer(), input);

  device.connectivity.setOnline(true);

  await screen.findByText(new RegExp(input.note));
  expect(await findRecordedNotice(venue)).toBeOnTheScreen();
});

test("signing out without signal asks before it discards, and then leaves nothing", async () => {
  const { device } = await confirmInAirplaneMode();
  await pressControl("Profile");

  await pressControl("Sign out");
  await screen.findByText("1 discount still waiting for signal");
  await pressControl("Discard and sign out");

  await waitFor(() =>
    expect([...device.storage.entries.keys(), ...device.secureStorage.entries.keys()]).toEqual([])
  );
});

test("signing out with signal sends the queue first", async () => {
  const { app, device, venue } = await confirmInAirplaneMode();
  let isSigningOut = false;
  await app.restart({
    wrapServices: interceptConfirmations((send) =>
      isSigningOut ? send() : Promise.reject(new Error("no signal"))
    )
  });
  device.connectivity.setOnline(true);
  await pressControl("Profile");

  isSigningOut = true;
  await pressControl("Sign out");
  await pressControl("Yes, sign out");

  expect(await backend.listRedemptions(venue)).toHaveLength(1);
});

test("3 days later without signal the card, its photo and the history show, though never opened", async () => {
  const fixture = await backend.createRedeemableOffer();
  const { member, venue } = fixture;
  const photoUrl = await backend.uploadTestImage(member, { purpose: "member_photo" });
  await backend.database.update(`members/${member.userId}`, { photoUrl });
  const { clientId } = await backend.redeemOffer(fixture);
  const app = await renderApp({ account: member });
  await waitUntilStored(app.device, "data:image/jpeg", clientId);
  app.device.connectivity.setOnline(false);
  app.device.clock.advance(3 * DAY_MS);

  await app.restart();
  await openTab("Card");

  expect(await screen.findByText(member.memberNumber)).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(listImageUris(screen.getByLabelText(/^Photo of/)).join()).toMatch(
      /^data:image\/jpeg;base64,\/9j\//
    )
  );
  await pressControl(/^History/);
  expect(await screen.findByText(venue.name)).toBeOnTheScreen();
});

test("after 7 days without a sync the card asks to go online before it confirms again", async () => {
  const { app, device, venue } = await startAtConfirmScreen();
  device.connectivity.setOnline(false);
  device.clock.advance(7 * DAY_MS + 1);
  await app.restart();

  await openConfirmScreen(venue);

  expect(screen.getByText("Go online to check your card")).toBeOnTheScreen();
  device.connectivity.setOnline(true);
  expect(await screen.findByText("Staff: enter your venue PIN")).toBeOnTheScreen();
});

function listImageUris(element) {
  return element.findAll((node) => node.props.source?.uri).map((node) => node.props.source.uri);
}
