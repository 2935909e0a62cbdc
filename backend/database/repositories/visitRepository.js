import { getCopenhagenDate } from "@fyraften/domain";

const RECENT_REDEMPTION_COUNT = 20;

export function createVisitRepository(store) {
  return {
    /** Returns `{ venueId, date }`, newest first. A day's redemptions at a venue are one visit. */
    async listRecentVisits(userId) {
      const redemptions = await store.list(
        store
          .collection("redemptions")
          .where("memberUserId", "==", userId)
          .orderBy("redeemedAt", "desc")
          .limit(RECENT_REDEMPTION_COUNT)
      );
      const visitsByKey = new Map(
        redemptions.map(({ venueId, redeemedAt }) => {
          const date = getCopenhagenDate(redeemedAt);
          return [`${venueId}/${date}`, { venueId, date }];
        })
      );
      return [...visitsByKey.values()];
    }
  };
}
