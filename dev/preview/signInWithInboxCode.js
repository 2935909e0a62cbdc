import { INBOX_URL } from "../devSettings";

/** Signs in the way a person does: requests a code, reads the newest mail and sends the code. */
export async function signInWithInboxCode({ auth, functions }, email) {
  const { challengeId } = await functions.call("requestSignInCode", { email });
  const messages = await (await fetch(`${INBOX_URL}/messages`)).json();
  const [code] = messages.find((message) => message.to === email).text.match(/\b\d{6}\b/);
  const { customToken } = await functions.call("verifySignInCode", { challengeId, code });
  await auth.signIn(customToken);
}
