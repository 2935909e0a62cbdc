/** Opens the Confirm screen of the only offer of `venue`, from the Offers tab. */
export async function openConfirmScreen(phone, venue) {
  await openOfferDetail(phone, venue);
  await phone.press("Use this offer");
}

export async function openOfferDetail(phone, venue) {
  await phone.page.getByPlaceholder("Venue, food or street").first().fill(venue.name);
  await phone.page
    .getByRole("button", { name: new RegExp(`^${venue.name}`) })
    .first()
    .click();
}

export async function typePin(phone, pin) {
  for (const digit of pin) await phone.press(digit);
}

export async function confirmWithPin(phone, pin) {
  await typePin(phone, pin);
  await phone.press("Confirm");
}

export async function openHistory(phone) {
  await phone.openTab("Card");
  await phone.page.getByRole("button", { name: /^History/ }).click();
}
