import { getCopenhagenDate } from "@fyraften/domain";
import { useRecentRedemptions } from "./useRecentRedemptions";
import { useQueueEntries } from "./useRedemptionQueue";

/** Whether this phone knows of a use on the Copenhagen day of `now`. A queued use counts. */
export function useIsOfferUsedToday(offerId, now) {
  const rows = useRecentRedemptions().data?.rows ?? [];
  const entries = useQueueEntries().filter((entry) => entry.status !== "refused");
  const today = getCopenhagenDate(now);

  return [...rows, ...entries].some(
    (use) => use.offerId === offerId && getCopenhagenDate(new Date(use.redeemedAt)) === today
  );
}
