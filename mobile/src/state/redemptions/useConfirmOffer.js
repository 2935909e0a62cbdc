import { useMutation } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";
import { useRedemptionQueue } from "./useRedemptionQueue";

/** Returns a mutation of `{ venue, offer, pin }` that starts `pinLock` when the server locks. */
export function useConfirmOffer(pinLock) {
  const { haptics } = useServices();
  const queue = useRedemptionQueue();

  return useMutation({
    mutationFn: queue.confirmOffer,
    async onError(error) {
      haptics.playError();
      if (error.details?.retryAfterMs > 0) await pinLock.lockOffer(error.details.retryAfterMs);
    }
  });
}
