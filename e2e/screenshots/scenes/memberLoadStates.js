import { findLoginAccount } from "@fyraften/dev/fixtures/loginFixtures.js";
import { captureLoadStates, holdReads } from "../../support/captureLoadStates.js";
import { holdOneTimeReads } from "../../support/holdOneTimeReads.js";
import { pressRow } from "../../support/pressRow.js";
import { openHistory } from "../../support/redemptionSteps.js";
import { scrollToTop } from "../../support/scrollToTop.js";

export async function captureListStates({ openPhone }) {
  const phone = await openPhone({ login: "member" });
  await phone.getText("Live now").waitFor();
  await holdReads(phone, "events", "friendships", "blocks");
  await phone.openTab("Friends");
  await captureLoadStates(phone, "friends", "friendships");

  await phone.press("Profile");
  await phone.press("Blocked members");
  await captureLoadStates(phone, "blocked", "blocks");
  await phone.press("Back");
  await phone.press("Back");

  await phone.openTab("Events");
  await captureLoadStates(phone, "events", "events");

  await holdReads(phone, "rsvps");
  await phone.press("My events", "radio");
  await pressRow(phone, "Growers of the Jura");
  await scrollToTop(phone.getText("Guest list"));
  await captureLoadStates(phone, "guest-list", "rsvps");
}

export async function captureLinkStates({ openPhone }) {
  const phone = await openPhone({ login: "member", prepareContext: exposeLinkListener });
  await phone.getText("Live now").waitFor();
  await holdReads(phone, "events");
  await openLink(phone, "fyraften://event/unknown");
  await captureLoadStates(phone, "missing-event", "events");
  await phone.getText("We can't find this event").waitFor();
  await phone.capture("event-not-found");
  await phone.press("Go back");

  await phone.setAirplaneMode(true);
  await openLink(phone, "fyraften://event/unstored");
  await phone.getText("You're offline").waitFor();
  await phone.capture("event-link-offline");
  await phone.press("Back");
  await phone.setAirplaneMode(false);

  const { failReads } = await holdOneTimeReads(phone);
  await openLink(phone, "fyraften://offer/unknown/unknown");
  await captureReadStates(phone, "offer-link", failReads);
}

export async function captureProfileStates({ backend, openPhone }) {
  const phone = await openPhone();
  const { failReads } = await holdOneTimeReads(phone);
  await holdReads(phone, "profileChanges");
  await phone.signIn(await findLoginAccount(backend, "member"));
  await openHistory(phone);
  await captureReadStates(phone, "history", failReads);
  await phone.press("Back");

  await phone.press("Profile");
  await phone.press("Edit profile");
  await captureLoadStates(phone, "edit-profile", "profileChanges");
}

async function captureReadStates(phone, screenName, failReads) {
  await phone.capture(`${screenName}-loading`);
  await failReads();
  await phone.getText("This didn't load").waitFor();
  await phone.capture(`${screenName}-failure`);
  await phone.setAirplaneMode(true);
  await phone.capture(`${screenName}-offline`);
  await phone.setAirplaneMode(false);
}

// A browser receives no fyraften:// links, so the app's link listener is put on `window`.
function exposeLinkListener(context) {
  return context.addInitScript(() => {
    let previewServices;
    Object.defineProperty(window, "previewServices", {
      get: () => previewServices,
      set(services) {
        services.linking.subscribeToUrls = (listener) => void (window.linkListener = listener);
        previewServices = services;
      }
    });
  });
}

function openLink({ page }, url) {
  return page.evaluate((url) => window.linkListener(url), url);
}
