/** Leaves each new listener on a collection in `collectionNames` without an answer. */
export function holdReads({ page }, ...collectionNames) {
  return page.evaluate(holdListeners, collectionNames);
}

/**
 * Captures the open screen, whose `collectionName` is held by holdReads: after it has failed, while
 * it loads again, and without signal once the real data is in. The failure comes first, because the
 * retry restarts the app's timeout, which could otherwise end during the capture.
 */
export async function captureLoadStates(phone, screenName, collectionName) {
  const { page } = phone;
  const skeleton = page.getByRole("progressbar", { name: "Loading" }).first();
  const retryButton = phone.getButton("Try again");
  const sendEvent = (action) =>
    page.evaluate((type) => dispatchEvent(new Event(type)), `${action}:${collectionName}`);

  await skeleton.or(retryButton).first().waitFor();
  await sendEvent("fail");
  await retryButton.waitFor();
  await phone.capture(`${screenName}-failure`);

  await retryButton.click();
  await skeleton.waitFor();
  await phone.capture(`${screenName}-loading`);

  await sendEvent("release");
  await skeleton.waitFor({ state: "hidden" });
  await phone.setAirplaneMode(true);
  await phone.capture(`${screenName}-offline`);
  await phone.setAirplaneMode(false);
}

// Runs in the page. "fail:<name>" fails the held listeners, and "release:<name>" connects them.
function holdListeners(collectionNames) {
  const { database } = window.previewServices;
  const { subscribe } = database;
  const heldNames = new Set(collectionNames);
  for (const name of collectionNames) {
    addEventListener(`release:${name}`, () => heldNames.delete(name));
  }

  database.subscribe = (descriptor, onData, onError) => {
    const name = descriptor.collection?.split("/").at(-1) ?? descriptor.document.split("/").at(-2);
    if (!heldNames.has(name)) return subscribe(descriptor, onData, onError);

    const hold = new AbortController();
    let unsubscribe = () => hold.abort();
    function connectListener() {
      hold.abort();
      unsubscribe = subscribe(descriptor, onData, onError);
    }
    const options = { signal: hold.signal };
    addEventListener(`fail:${name}`, () => onError({ reason: "unavailable" }), options);
    addEventListener(`release:${name}`, connectListener, options);
    return () => unsubscribe();
  };
}
