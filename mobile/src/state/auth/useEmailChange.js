import { useServices } from "../ServicesContext";
import { useCodeChallenge } from "./useCodeChallenge";

/** Returns `{ challenge, requestCode, verifyCode }`. A verified code changes the address. */
export function useEmailChange() {
  const { functions } = useServices();
  const { challenge, requestCode, markUsed } = useCodeChallenge("requestEmailChange");

  async function verifyCode(code) {
    await functions.call("confirmEmailChange", { challengeId: challenge.challengeId, code });
    markUsed();
  }

  return { challenge, requestCode, verifyCode };
}
