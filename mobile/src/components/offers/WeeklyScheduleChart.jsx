import { getWeeklyChartRows, WEEKDAY_LABELS, WEEKDAY_SHORT_LABELS } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { useWindowDimensions } from "react-native";
import { MAX_DISPLAY_FONT_SCALE, SIZES } from "../../theme/designTokens";
import { AppText } from "../base/AppText";

const TRACK_HEIGHT = 10;
const DAY_COLUMN_WIDTH = 32;
const HOURS_COLUMN_WIDTH = 88;
const COLUMN_GAP = 8;
const AXIS_LABELS = ["12", "18", "00"];

/**
 * Seven bars on an axis from 06:00 to 06:00, so that a night is one bar. The row that holds `now`
 * is marked, and the bar under the mark is verdigris unless `isLive` is false.
 */
export function WeeklyScheduleChart({ schedules, now, isLive = true }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_DISPLAY_FONT_SCALE);
  return (
    <YStack gap={9}>
      {getWeeklyChartRows(schedules, now).map((row) => (
        <ChartRow key={row.weekday} row={row} fontScale={fontScale} isLive={isLive} />
      ))}
      <ChartAxis fontScale={fontScale} />
    </YStack>
  );
}

function ChartRow({ row, fontScale, isLive }) {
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
      gap={COLUMN_GAP}
    >
      <AppText {...textProps} style={{ width: DAY_COLUMN_WIDTH * fontScale }}>
        {WEEKDAY_SHORT_LABELS[row.weekday]}
      </AppText>
      <ChartTrack bars={row.bars} nowFraction={row.nowFraction} isLive={isLive} />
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

function ChartTrack({ bars, nowFraction, isLive }) {
  const isCurrent = nowFraction !== null;
  const isBarLive = (startFraction, endFraction) =>
    isLive && isCurrent && startFraction <= nowFraction && nowFraction < endFraction;
  return (
    <YStack flex={1} height={TRACK_HEIGHT} borderRadius="round" backgroundColor="neutral">
      {bars.map(({ startFraction, endFraction }) => (
        <YStack
          key={startFraction}
          testID="schedule-bar"
          position="absolute"
          top={isCurrent ? -SIZES.outline : 0}
          bottom={isCurrent ? -SIZES.outline : 0}
          left={formatPercent(startFraction)}
          width={formatPercent(endFraction - startFraction)}
          minWidth={4}
          borderRadius="round"
          borderWidth={isCurrent ? SIZES.outline : 0}
          borderColor={isBarLive(startFraction, endFraction) ? "primary" : "foreground"}
          backgroundColor={isBarLive(startFraction, endFraction) ? "live" : "borderStrong"}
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

// Each label is centred on a quarter mark of the track.
function ChartAxis({ fontScale }) {
  return (
    <YStack
      aria-hidden
      marginTop={-6}
      paddingLeft={DAY_COLUMN_WIDTH * fontScale + COLUMN_GAP}
      paddingRight={HOURS_COLUMN_WIDTH * fontScale + COLUMN_GAP}
    >
      <XStack alignSelf="center" width="75%">
        {AXIS_LABELS.map((label) => (
          <AppText
            key={label}
            variant="tag"
            color="foregroundMuted"
            align="center"
            flex={1}
            isTabular
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {label}
          </AppText>
        ))}
      </XStack>
    </YStack>
  );
}

function formatPercent(fraction) {
  return `${(fraction * 100).toFixed(2)}%`;
}
