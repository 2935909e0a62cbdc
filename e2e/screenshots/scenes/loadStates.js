import { openStubbedPhone } from "../../support/openStubbedPhone.js";
import { pressRow } from "../../support/pressRow.js";

const ANSWERS_BY_STATE = { loading: {}, failure: { "*": "failure" } };

export async function captureApplicantStates(scene) {
  for (const [state, answers] of Object.entries(ANSWERS_BY_STATE)) {
    const phone = await openStubbedPhone(scene, "pending", answers);
    await phone.getButton("Profile").waitFor();
    await phone.capture(`pending-${state}`);

    await phone.press("Profile");
    await pressRow(phone, "Become a partner");
    await phone.getButton("Profile").waitFor();
    await phone.capture(`partner-request-${state}`);
  }
}

export async function captureVenueStates(scene) {
  for (const [state, answers] of Object.entries(ANSWERS_BY_STATE)) {
    const phone = await openStubbedPhone(scene, "venueStaff", answers);
    await phone.openTab("Events");
    await phone.capture(`events-${state}`);
    await phone.openTab("Venue");
    await phone.capture(`venue-${state}`);
  }
}

export async function captureHistoryStates(scene) {
  for (const [state, answers] of Object.entries(ANSWERS_BY_STATE)) {
    const phone = await openStubbedPhone(scene, "member", { ...answers, members: "real" });
    await phone.openTab("Card");
    await pressRow(phone, "History");
    await phone.capture(`history-${state}`);
  }
}
