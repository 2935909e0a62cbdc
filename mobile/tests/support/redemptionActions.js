import { screen, waitFor } from "@testing-library/react-native";
import { fillField, openTab, pressControl } from "./userActions";

/** Opens the only offer of `venue`, from the Offers tab. */
export async function openOfferDetail(venue) {
  await fillField("Venue, food or street", venue.name);
  await pressControl(new RegExp(`^${venue.name}`));
}

export async function openConfirmScreen(venue) {
  await openOfferDetail(venue);
  await pressControl("Use this offer");
  await screen.findByLabelText(/^Photo of/);
}

export async function typePin(pin) {
  for (const digit of pin) await pressControl(digit);
}

export async function confirmWithPin(pin) {
  await typePin(pin);
  await pressControl("Confirm");
}

export async function openHistory() {
  await openTab("Card");
  await pressControl(/^History/);
}

/** Waits until the phone's storage holds each of `texts`, which a restart without signal needs. */
export function waitUntilStored(device, ...texts) {
  return waitFor(() => {
    const storedText = [...device.storage.entries].join();
    expect(texts.filter((text) => !storedText.includes(text))).toEqual([]);
  });
}
