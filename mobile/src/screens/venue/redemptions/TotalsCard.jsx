import {
  countByPeriod,
  formatDkk,
  formatInteger,
  getDayCount,
  getPeriodUnit,
  sumDailyTotals
} from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { joinDetails } from "../../../utils/textFormats";
import { formatDateRange } from "./rangeFormats";
import { RedemptionChart } from "./RedemptionChart";
import { TotalsSkeleton } from "./TotalsSkeleton";

/** The totals and chart of the whole `range`, from the `query` of its daily totals. */
export function TotalsCard({ query, range, today, hasRangeCaption }) {
  if (!query.data && query.error) {
    return <FailureBanner error={query.error} onRetry={() => query.refetch()} />;
  }
  if (!query.data) return <TotalsSkeleton />;

  const { redemptionCount, memberCount, totalSavingDkk } = sumDailyTotals(query.data);
  const periodUnit = getPeriodUnit(range);
  const hasChart = getDayCount(range) > 1;

  return (
    <ContentCard paddingBottom={hasChart ? 12 : 16} gap={8}>
      {hasRangeCaption && (
        <AppText variant="captionStrong" color="foregroundMuted">
          {joinDetails(formatDateRange(range), hasChart && `by ${periodUnit}`)}
        </AppText>
      )}
      <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8} rowGap={8}>
        <TotalFigure
          value={formatInteger(redemptionCount)}
          label={redemptionCount === 1 ? "discount used" : "discounts used"}
        />
        <TotalFigure
          value={formatInteger(memberCount)}
          label={memberCount === 1 ? "member" : "members"}
        />
        <TotalFigure value={formatDkk(Math.round(totalSavingDkk))} label="given, about" />
      </XStack>
      {hasChart && (
        <RedemptionChart
          periods={countByPeriod(query.data, range)}
          periodUnit={periodUnit}
          today={today}
        />
      )}
    </ContentCard>
  );
}

function TotalFigure({ value, label }) {
  return (
    <YStack accessible aria-label={`${value} ${label}`}>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" color="foregroundMuted">
        {label}
      </AppText>
    </YStack>
  );
}
