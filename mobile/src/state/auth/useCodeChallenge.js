import { CODE_RESEND_INTERVAL_MS } from "@fyraften/domain";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";

/**
 * Holds the latest `{ challengeId, email, resendAt }` that `functionName` returned, shared by the
 * screen that asks for an address and the screen that asks for its code.
 */
export function useCodeChallenge(functionName) {
  const { clock, functions } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ["codeChallenge", functionName];
  const { data: challenge } = useQuery({ queryKey, queryFn: skipToken, gcTime: Infinity });

  return {
    challenge,

    /** Does nothing while the last code for `email` is too recent for the server to send another. */
    async requestCode(email) {
      const isRecent = challenge?.email === email && clock.getNow() < challenge.resendAt;
      if (isRecent && !challenge.isUsed) return;

      const { challengeId } = await functions.call(functionName, { email });
      const resendAt = new Date(clock.getNow().getTime() + CODE_RESEND_INTERVAL_MS);
      queryClient.setQueryData(queryKey, { challengeId, email, resendAt });
    },

    markUsed: () => queryClient.setQueryData(queryKey, { ...challenge, isUsed: true })
  };
}
