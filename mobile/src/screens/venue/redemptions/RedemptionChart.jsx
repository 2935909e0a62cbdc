import { formatCalendarDate, isDateInRange } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "../../../components/base/AppText";
import { formatDateRange } from "./rangeFormats";

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
const LABEL_HEIGHT = 22;
const LABEL_WIDTH = 52;
const MAX_LABELLED_BAR_COUNT = 7;
const MAX_SPARSE_LABEL_COUNT = 5;
const AXIS_PATTERNS = { day: "d MMM", week: "d MMM", month: "MMM" };

/**
 * One bar for each of `periods`, with today's in the live colour. A week labels every bar; a
 * longer chart labels its highest bar and a few dates.
 */
export function RedemptionChart({ periods, periodUnit, today }) {
  const counts = periods.map((period) => period.redemptionCount);
  const maxCount = Math.max(...counts, 1);
  const isDense = periods.length > MAX_LABELLED_BAR_COUNT;
  const labelStep = isDense ? Math.ceil(periods.length / MAX_SPARSE_LABEL_COUNT) : 1;
  const axisPattern = periodUnit === "day" && !isDense ? "EEE" : AXIS_PATTERNS[periodUnit];
  const hasAxisLabel = (index) => index % labelStep === Math.floor((labelStep - 1) / 2);

  return (
    <XStack
      accessible
      role="img"
      aria-label={describePeriods(periods, periodUnit)}
      height={MAX_BAR_HEIGHT + 2 * LABEL_HEIGHT}
      alignItems="flex-end"
      justifyContent="center"
      gap={getBarGap(periods.length)}
    >
      {periods.map((period, index) => (
        <YStack key={period.fromDate} flex={1} minWidth={0} maxWidth={56} alignItems="center">
          <BarLabel text={(!isDense || index === counts.indexOf(maxCount)) && `${counts[index]}`} />
          <YStack
            alignSelf="stretch"
            height={Math.max((counts[index] / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT)}
            borderRadius="small"
            backgroundColor={getBarColor(period, today)}
          />
          <BarLabel
            text={hasAxisLabel(index) && formatCalendarDate(period.fromDate, axisPattern)}
          />
        </YStack>
      ))}
    </XStack>
  );
}

// Wider than a narrow bar, so the text overflows evenly on both sides.
function BarLabel({ text }) {
  return (
    <YStack width={LABEL_WIDTH} height={LABEL_HEIGHT} justifyContent="center">
      {text && (
        <AppText variant="caption" color="foregroundMuted" align="center" allowFontScaling={false}>
          {text}
        </AppText>
      )}
    </YStack>
  );
}

function getBarGap(barCount) {
  if (barCount <= MAX_LABELLED_BAR_COUNT) return 10;
  return barCount <= 18 ? 6 : 3;
}

// Not "primary": in dark mode that equals the live colour.
function getBarColor(period, today) {
  if (period.redemptionCount === 0) return "borderSubtle";
  return isDateInRange(today, period) ? "live" : "foreground";
}

function describePeriods(periods, periodUnit) {
  const descriptions = periods.map(
    (period) => `${formatDateRange(period)}: ${period.redemptionCount}`
  );
  return `Discounts used by ${periodUnit}. ${descriptions.join(", ")}`;
}
