import { findLoginAccount } from "@fyraften/dev/fixtures/loginFixtures.js";

/**
 * Signs in as `login` with each read answered from `answers`, because the demo project is never
 * empty, slow or failing. A key is a top-level collection, or "*" for the rest. A value is rows,
 * "failure" or "real"; a read with no answer stays loading.
 */
export async function openStubbedPhone({ backend, openPhone }, login, answers) {
  const phone = await openPhone();
  await phone.page.evaluate(stubReads, { users: "real", ...answers });
  await phone.signIn(await findLoginAccount(backend, login));
  return phone;
}

// Runs in the page.
function stubReads(answers) {
  const { database } = window.previewServices;
  const { read, subscribe } = database;
  const getAnswer = ({ collection, document }) =>
    answers[(collection ?? document).split("/")[0]] ?? answers["*"];

  function sendAnswer(answer, onData, onError) {
    if (answer === "failure") setTimeout(onError, 0, { reason: "unavailable" });
    else if (answer) setTimeout(onData, 0, answer);
    return () => {};
  }

  database.count = async () => 0;
  database.read = (descriptor) => {
    const answer = getAnswer(descriptor);
    return answer === "real"
      ? read(descriptor)
      : new Promise((...callbacks) => sendAnswer(answer, ...callbacks));
  };
  database.subscribe = (descriptor, ...callbacks) => {
    const answer = getAnswer(descriptor);
    return answer === "real"
      ? subscribe(descriptor, ...callbacks)
      : sendAnswer(answer, ...callbacks);
  };
}
