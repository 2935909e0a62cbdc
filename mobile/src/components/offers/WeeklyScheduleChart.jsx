import { getWeeklyChartRows, WEEKDAY_LABELS, WEEKDAY_SHORT_LABELS } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { useWindowDimensions } from "react-native";
import { MAX_DISPLAY_FONT_SCALE, SIZES } from "../../theme/designTokens";
import { AppText } from "../base/AppText";

const TRACK_HEIGHT = 10;
const DAY_COLUMN_WIDTH = 32;
const HOURS_COLUMN_WIDTH = 88;

/**
 * Seven bars on an axis from 06:00 to 06:00, so that a night is one bar. The row that holds `now`
 * is highlighted and marked.
 */
export function WeeklyScheduleChart({ schedules, now }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_DISPLAY_FONT_SCALE);
  return (
    <YStack gap={9}>
      {getWeeklyChartRows(schedules, now).map((row) => (
        <ChartRow key={row.weekday} row={row} fontScale={fontScale} />
      ))}
    </YStack>
  );
}

function ChartRow({ row, fontScale }) {
  const isCurrent = row.nowFraction !== null;
  const hoursTexts = row.hoursTexts.length > 0 ? row.hoursTexts : ["No offer"];
  const textProps = {
    variant: isCurrent ? "captionStrong" : "caption",
    color: isCurrent ? "foreground" : "foregroundMuted",
    maxFontSizeMultiplier: MAX_DISPLAY_FONT_SCALE
  };

  return (
    <XStack
      accessible
      aria-label={`${WEEKDAY_LABELS[row.weekday]}, ${hoursTexts.join(", ")}`}
      alignItems="center"
      gap={8}
    >
      <AppText {...textProps} style={{ width: DAY_COLUMN_WIDTH * fontScale }}>
        {WEEKDAY_SHORT_LABELS[row.weekday]}
      </AppText>
      <ChartTrack bars={row.bars} nowFraction={row.nowFraction} />
      <AppText
        {...textProps}
        align="right"
        isTabular
        style={{ width: HOURS_COLUMN_WIDTH * fontScale }}
      >
        {hoursTexts.join("\n")}
      </AppText>
    </XStack>
  );
}

function ChartTrack({ bars, nowFraction }) {
  const isCurrent = nowFraction !== null;
  return (
    <YStack flex={1} height={TRACK_HEIGHT} borderRadius="round" backgroundColor="neutral">
      {bars.map(({ startFraction, endFraction }) => (
        <YStack
          key={startFraction}
          position="absolute"
          top={isCurrent ? -SIZES.outline : 0}
          bottom={isCurrent ? -SIZES.outline : 0}
          left={formatPercent(startFraction)}
          width={formatPercent(endFraction - startFraction)}
          minWidth={4}
          borderRadius="round"
          borderWidth={isCurrent ? SIZES.outline : 0}
          borderColor="primary"
          backgroundColor={isCurrent ? "live" : "borderStrong"}
        />
      ))}
      {isCurrent && (
        <YStack
          position="absolute"
          top={-6}
          bottom={-6}
          left={formatPercent(nowFraction)}
          width={SIZES.outline}
          marginLeft={-1}
          borderRadius="round"
          backgroundColor="foreground"
        />
      )}
    </YStack>
  );
}

function formatPercent(fraction) {
  return `${(fraction * 100).toFixed(2)}%`;
}
