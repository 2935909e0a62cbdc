import { useRef } from "react";
import { applyTimeout } from "../../utils/applyTimeout";
import { useServices } from "../ServicesContext";
import { useCodeChallenge } from "./useCodeChallenge";

/** Returns `{ challenge, requestCode, verifyCode }`. A verified code starts the session. */
export function useSignIn() {
  const { auth, functions } = useServices();
  const { challenge, requestCode, markUsed } = useCodeChallenge("requestSignInCode");
  // A code works once, so its token is kept for a retry in case Auth cannot be reached.
  const verification = useRef(null);

  async function verifyCode(code) {
    const { challengeId } = challenge;
    if (verification.current?.challengeId !== challengeId) {
      const { customToken } = await functions.call("verifySignInCode", { challengeId, code });
      verification.current = { challengeId, customToken };
      markUsed();
    }
    await applyTimeout(auth.signIn(verification.current.customToken));
  }

  return { challenge, requestCode, verifyCode };
}
