import { MINUTE_MS } from "@fyraften/domain";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "./ServicesContext";

const MAX_CLOCK_ERROR_MS = 5 * MINUTE_MS;

/**
 * Returns how far the phone's clock is ahead of the server's, negative when it is behind, or 0
 * within 5 minutes. It is measured on start, foreground and reconnect.
 */
export function useClockErrorMs() {
  const { clock, functions } = useServices();

  async function measureClockErrorMs() {
    const sentAt = clock.getNow();
    const serverTime = new Date((await functions.call("getServerTime")).serverTime);
    // The server read its clock during the call, so a slow answer never counts as an error.
    const errorMs =
      sentAt > serverTime ? sentAt - serverTime : Math.min(clock.getNow() - serverTime, 0);
    return Math.abs(errorMs) > MAX_CLOCK_ERROR_MS ? errorMs : 0;
  }

  const { data } = useQuery({
    queryKey: ["clockErrorMs"],
    queryFn: measureClockErrorMs,
    refetchOnMount: false,
    gcTime: Infinity
  });
  return data ?? 0;
}
