/** Leaves each new listener on a collection in `collectionNames` without an answer. */
export function holdReads({ page }, ...collectionNames) {
  return page.evaluate(holdListeners, collectionNames);
}

/**
 * Captures the open screen, whose `collectionName` is held by holdReads: while it loads, after it
 * has failed, and without signal once "Try again" has loaded the real data.
 */
export async function captureLoadStates(phone, screenName, collectionName) {
  const { page } = phone;
  const skeleton = page.getByRole("progressbar", { name: "Loading" }).first();
  await skeleton.waitFor();
  await phone.capture(`${screenName}-loading`);

  await page.evaluate((type) => dispatchEvent(new Event(type)), `fail:${collectionName}`);
  await phone.getButton("Try again").waitFor();
  await phone.capture(`${screenName}-failure`);

  await phone.press("Try again");
  await phone.getButton("Try again").waitFor({ state: "hidden" });
  await skeleton.waitFor({ state: "hidden" });
  await phone.setAirplaneMode(true);
  await phone.capture(`${screenName}-offline`);
  await phone.setAirplaneMode(false);
}

// Runs in the page. The event "fail:<name>" fails that collection's listeners and ends its hold.
function holdListeners(collectionNames) {
  const { database } = window.previewServices;
  const { subscribe } = database;
  const heldNames = new Set(collectionNames);
  for (const name of collectionNames) {
    addEventListener(`fail:${name}`, () => heldNames.delete(name));
  }

  database.subscribe = (descriptor, onData, onError) => {
    const name = descriptor.collection?.split("/").at(-1) ?? descriptor.document.split("/").at(-2);
    if (!heldNames.has(name)) return subscribe(descriptor, onData, onError);

    const failListener = () => onError({ reason: "unavailable" });
    addEventListener(`fail:${name}`, failListener);
    return () => removeEventListener(`fail:${name}`, failListener);
  };
}
