import { SECOND_MS } from "@fyraften/domain";

export const SIGN_IN_LIMITS = {
  resendIntervalMs: 60 * SECOND_MS,
  maxHourlySendsPerAddress: 5,
  // A hotel's staff share one IP address.
  maxHourlySendsPerIp: 300,
  maxDailyFailuresPerAddress: 20
};
