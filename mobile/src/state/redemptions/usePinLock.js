import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";
import { createPinLockStorage } from "./createPinLockStorage";

const QUERY_KEY = ["pinLocks"];

/** This phone's lockout of one offer. */
export function usePinLock(offerId) {
  const services = useServices();
  const queryClient = useQueryClient();
  const storage = createPinLockStorage(services);
  const { data: locks = [], isPending } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: storage.getLocks,
    staleTime: Infinity
  });
  const offerLock = locks.find((lock) => lock.offerId === offerId);

  function getRemainingMs(lock) {
    const elapsedMs = services.clock.getNow().getTime() - lock.lockedAtMs;
    // A clock that was set back must not lengthen the lock; the server's lockout still applies.
    return elapsedMs < 0 ? 0 : Math.max(lock.durationMs - elapsedMs, 0);
  }

  return {
    isPending,
    getRemainingMs: () => (offerLock ? getRemainingMs(offerLock) : 0),
    lockOffer(durationMs) {
      const nextLocks = [
        ...locks.filter((lock) => lock !== offerLock && getRemainingMs(lock) > 0),
        { offerId, lockedAtMs: services.clock.getNow().getTime(), durationMs }
      ];
      queryClient.setQueryData(QUERY_KEY, nextLocks);
      return storage.setLocks(nextLocks);
    }
  };
}
