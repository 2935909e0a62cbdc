import { getRangeInstants } from "@fyraften/domain";
import { convertSnapshot } from "../createDatabase.js";

const REPORT_FIELDS = ["redeemedAt", "offerTitle", "memberNumber", "estSavingDkk", "isOffline"];

export function createRedemptionReportRepository(store) {
  // Newest first, so that the dashboard's index serves these queries too.
  function buildRangeQuery(venueId, range) {
    const { startsAt, endsAt } = getRangeInstants(range);
    return store
      .collection("redemptions")
      .where("venueId", "==", venueId)
      .where("redeemedAt", ">=", startsAt)
      .where("redeemedAt", "<", endsAt)
      .orderBy("redeemedAt", "desc");
  }

  return {
    countInRange: (venueId, range) => store.count(buildRangeQuery(venueId, range)),

    /** Returns the id and REPORT_FIELDS of each row, oldest first. Streaming keeps no snapshots. */
    async listInRange(venueId, range) {
      const snapshots = buildRangeQuery(venueId, range)
        .select(...REPORT_FIELDS)
        .stream();
      return (await snapshots.map(convertSnapshot).toArray()).reverse();
    }
  };
}
