import { getRangeInstants, isDateInRange } from "@fyraften/domain";
import { useLiveQuery } from "../queries/useLiveQuery";
import { usePagedLiveQuery } from "../queries/usePagedLiveQuery";
import { useActiveVenueId } from "../useActiveVenue";

// A preset range ends today. Its queries name no date and are cut to the range on the phone, so
// all presets share one listener and one stored copy, which still applies days later.
const MAX_PRESET_DAY_COUNT = 31;

/** Returns the `redemptions`, `refusals` and `dailyTotals` queries of the open venue in `range`. */
export function useRedemptionReport(range, { isPreset }) {
  const venueId = useActiveVenueId();
  const redemptions = useRowsInRange(
    { collection: "redemptions", where: [["venueId", "==", venueId]] },
    { range, isPreset }
  );
  const refusals = useRowsInRange(
    { collection: `venues/${venueId}/refusedRedemptions`, where: [] },
    { range, isPreset }
  );
  const dailyTotals = useDailyTotals(venueId, { range, isPreset });
  const refetch = () =>
    Promise.all([redemptions, refusals, dailyTotals].map((query) => query.refetch()));
  return { redemptions: { ...redemptions, refetch }, refusals, dailyTotals };
}

function useRowsInRange({ collection, where }, { range, isPreset }) {
  const { startsAt, endsAt } = getRangeInstants(range);
  const rangeFilters = [
    ["redeemedAt", ">=", startsAt],
    ["redeemedAt", "<", endsAt]
  ];
  const query = usePagedLiveQuery(
    {
      collection,
      where: isPreset ? where : [...where, ...rangeFilters],
      orderBy: [["redeemedAt", "desc"]]
    },
    { isStored: isPreset }
  );

  const hasNextPage = query.hasNextPage && query.data.at(-1).date >= range.fromDate;
  return {
    ...query,
    data: filterByRange(query.data, range),
    hasNextPage,
    fetchNextPage: hasNextPage ? query.fetchNextPage : undefined
  };
}

function useDailyTotals(venueId, { range, isPreset }) {
  const rangeFilters = [
    ["date", ">=", range.fromDate],
    ["date", "<=", range.toDate]
  ];
  const { data, error, refetch } = useLiveQuery(
    {
      collection: `venues/${venueId}/dailyTotals`,
      orderBy: [["date", "desc"]],
      ...(isPreset ? { limit: MAX_PRESET_DAY_COUNT } : { where: rangeFilters })
    },
    { isStored: isPreset }
  );
  return { data: filterByRange(data, range), error, refetch };
}

function filterByRange(rows, range) {
  return rows?.filter(({ date }) => isDateInRange(date, range));
}
