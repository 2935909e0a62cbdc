import { randomUUID } from "node:crypto";
import { createMemberRepository } from "@fyraften/backend/database/repositories/memberRepository.js";
import { drawPortrait } from "@fyraften/dev/demoData/drawPortrait.js";
import { uploadTestImage } from "@fyraften/dev/fixtures/imageFixtures.js";
import { createRedeemableOffer, redeemOffer } from "@fyraften/dev/fixtures/redemptionFixtures.js";
import { DAY_MS, HOUR_MS } from "@fyraften/domain";
import { captureRefusals } from "../../support/captureRefusals.js";
import {
  confirmWithPin,
  openConfirmScreen,
  openHistory,
  openOfferDetail,
  typePin
} from "../../support/redemptionSteps.js";

const WRONG_PIN = "0000";
const OFFER_FIELDS = {
  title: "Late shift cocktails",
  discountValue: 25,
  avgSpendDkk: 300,
  terms: "You and one guest. Drinks only."
};

async function createScene(
  backend,
  { fullName = "Ida Lund", venueName = "Bar Skumring", offerFields } = {}
) {
  const scene = await createRedeemableOffer(backend, {
    memberFields: { fullName },
    venueFields: { name: `${venueName} ${randomUUID().slice(0, 3)}` },
    offerFields: { ...OFFER_FIELDS, ...offerFields }
  });
  const buffer = await drawPortrait("ida");
  const photoUrl = await uploadTestImage(backend, scene.member, {
    purpose: "member_photo",
    buffer
  });
  await createMemberRepository(backend.database).updateMember(scene.member.userId, { photoUrl });
  return scene;
}

async function captureWithText(phone, text, name) {
  await phone.page.getByText(text).filter({ visible: true }).first().waitFor();
  await phone.capture(name);
}

export async function captureConfirmation({ backend, openPhone }) {
  const scene = await createScene(backend);
  const phone = await openPhone({ account: scene.member });
  await phone.openTab("Card");
  await captureWithText(phone, "Welcome to the club", "card-welcome");
  await openHistory(phone);
  await captureWithText(phone, "No visits yet", "history-empty");
  await phone.press("Find an offer");

  await openConfirmScreen(phone, scene.venue);
  await typePin(phone, "00");
  await phone.capture("confirm");
  await confirmWithPin(phone, "00");
  await captureWithText(phone, "PIN not recognised", "confirm-wrong-pin");
  await confirmWithPin(phone, scene.venue.pin);
  await captureWithText(phone, "Confirmed", "confirmed");
  await phone.press("Done");
  await phone.openTab("Card");
  await captureWithText(phone, "1 visit", "card");

  await phone.openTab("Offers");
  await openOfferDetail(phone, scene.venue);
  await captureWithText(phone, "Already used today", "offer-detail-used");
}

export async function captureOffline({ backend, openPhone }) {
  const scene = await createScene(backend);
  for (const dayCount of [1, 2, 5])
    await redeemOffer(backend, { ...scene, queueDurationMs: dayCount * DAY_MS });
  const phone = await openPhone({ account: scene.member });
  await openConfirmScreen(phone, scene.venue);
  await phone.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith("cardPhoto"))
  );
  await phone.setAirplaneMode(true);
  await confirmWithPin(phone, WRONG_PIN);
  await captureWithText(phone, "Saved offline", "saved-offline");
  await phone.press("Done");
  await phone.openTab("Card");
  await captureWithText(phone, "1 waiting for signal", "card-offline");

  await phone.press("Profile");
  await phone.press("Sign out");
  await captureWithText(phone, "Discard and sign out", "sign-out-unsent");
  await phone.press("Stay signed in");
  await phone.press("Back");
  await openHistory(phone);
  await captureWithText(phone, "Bar Skumring", "history-waiting");
  await phone.setAirplaneMode(false);
  await captureWithText(phone, /^Not recorded$/, "history-refused");
  await phone.press("Back");
  await captureWithText(phone, "Not recorded at", "card-refusal-notice");

  await phone.updateSettings({
    isAirplaneMode: true,
    clockOffsetMs: backend.clockOffsetMs + 8 * DAY_MS
  });
  await phone.restart();
  await openConfirmScreen(phone, scene.venue);
  await captureWithText(phone, "Go online to check your card", "confirm-check-overdue");
  await phone.press("Back to offers");
  await phone.openTab("Card");
  await captureWithText(phone, "Not checked", "card-check-overdue");
}

export async function captureLongContent({ backend, openPhone }) {
  const scene = await createScene(backend, {
    fullName: "Anne-Marie Wilhelmina Żółć-O'Neill af Frederiksberg Rosenkrantz-Gyldenstierne II",
    venueName: "Restaurant Den Lille Havfrues Gamle Vinkælder",
    offerFields: {
      title: "Three courses from the chef's counter after the last seating",
      terms:
        "You and up to three guests at one table. Food only, and not with the wine pairing or any other offer. Mention the club when you book."
    }
  });
  const now = backend.clock.getNow().getTime() + 2 * HOUR_MS;
  const phone = await openPhone({ account: scene.member, now });
  await captureWithText(phone, "2 hours fast", "offers-wrong-clock");
  await phone.openTab("Card");
  await phone.press("Close the welcome");
  await phone.capture("card-long");
  await phone.press("Profile");
  await phone.capture("profile-long");
  await phone.press("Back");
  await phone.openTab("Offers");
  await openConfirmScreen(phone, scene.venue);
  for (let index = 0; index < 3; index += 1) await confirmWithPin(phone, WRONG_PIN);
  await captureWithText(phone, "Try again in", "confirm-long-locked");

  await phone.setAirplaneMode(true);
  await phone.page.evaluate((lockMs) => window.previewServices.clock.advance(lockMs), HOUR_MS);
  await confirmWithPin(phone, scene.venue.pin);
  await captureWithText(phone, "Saved offline", "receipt-long");
  await phone.press("Done");
  await openHistory(phone);
  await captureWithText(phone, "Waiting for signal", "history-long");
}

export async function captureConfirmRefusals({ backend, openPhone }) {
  const scene = await createScene(backend);
  const phone = await openPhone({ account: scene.member });
  await openConfirmScreen(phone, scene.venue);
  await phone.page.route("**/recordRedemption", () => {});
  await confirmWithPin(phone, WRONG_PIN);
  await phone.capture("confirm-sending");
  await phone.getText("Saved offline").waitFor();
  await phone.page.unroute("**/recordRedemption");
  await captureWithText(phone, /^Not recorded$/, "not-recorded");
  await phone.press("Done");

  await openConfirmScreen(phone, scene.venue);
  await captureRefusals(phone, {
    functionName: "recordRedemption",
    sendRequest: () => confirmWithPin(phone, WRONG_PIN),
    reasons: ["offer_not_live"]
  });
  await phone.press("Close");
  await phone.press("Use this offer");
  await phone.getButton("Confirm").waitFor();
  await redeemOffer(backend, scene);
  await captureWithText(phone, "yours again after midnight", "confirm-already-used");
}

export async function captureDemoHistory({ openPhone }) {
  const phone = await openPhone({ login: "member" });
  await openHistory(phone);
  await captureWithText(phone, /^\w+ 20\d\d$/, "history");
}

export async function captureLoadFailures({ backend, openPhone }) {
  const { member, venue } = await createScene(backend);
  const phone = await openPhone();
  await phone.page.evaluate(() => {
    const { database } = window.previewServices;
    const { subscribe } = database;
    database.subscribe = (descriptor, onData, onError) => {
      if (!descriptor.document?.startsWith("members/"))
        return subscribe(descriptor, onData, onError);
      window.cardListener = { onData, onError };
      return () => {};
    };
  });
  const failCardListener = () =>
    phone.page.evaluate(() => window.cardListener.onError({ reason: "unavailable" }));
  await phone.signIn(member);
  await phone.openTab("Card");
  await phone.capture("card-loading");
  await phone.openTab("Offers");
  await openConfirmScreen(phone, venue);
  await phone.capture("confirm-loading");
  await phone.press("Close");
  await phone.press("Back");
  await phone.openTab("Card");
  await failCardListener();
  await captureWithText(phone, "This didn't load", "card-failure");
  await phone.press("Profile");
  await phone.capture("profile-loading");
  await failCardListener();
  await captureWithText(phone, "We couldn't reach Fyraften", "profile-failure");

  await phone.page.evaluate(() => {
    // React logs the render error that this scene causes on purpose.
    console.error = () => {};
    window.cardListener.onData({ fullName: null });
  });
  await captureWithText(phone, "We dropped a tray", "error-boundary");
}
