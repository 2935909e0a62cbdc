import { CODE_RESEND_INTERVAL_MS } from "@fyraften/domain";

/** An entry point can add `getOverrides(email)`, which returns other limits for one address. */
export const SIGN_IN_LIMITS = {
  resendIntervalMs: CODE_RESEND_INTERVAL_MS,
  maxHourlySendsPerAddress: 5,
  // A hotel's staff share one IP address.
  maxHourlySendsPerIp: 300,
  maxDailyFailuresPerAddress: 20
};
