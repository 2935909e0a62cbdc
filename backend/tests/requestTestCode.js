/** Requests a code with `functionName`, and returns the `{ challengeId, code }` that verifies it. */
export async function requestTestCode(
  backend,
  email,
  { functionName = "requestSignInCode", account = null, ipAddress } = {}
) {
  const { challengeId } = await backend.call(functionName, account, { email }, { ipAddress });
  const [code] = backend.sentMessages.at(-1).text.match(/\b\d{6}\b/);
  return { challengeId, code };
}

/** Signs in with a new code, and returns the custom token's payload. */
export async function signInWithCode(backend, email) {
  const answer = await requestTestCode(backend, email);
  const { customToken } = await backend.call("verifySignInCode", null, answer);
  return JSON.parse(Buffer.from(customToken.split(".")[1], "base64url"));
}
