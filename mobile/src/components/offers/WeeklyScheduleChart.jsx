import { getWeeklyChartRows, WEEKDAY_LABELS, WEEKDAY_SHORT_LABELS } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { useWindowDimensions } from "react-native";
import { AppText } from "../base/AppText";
import { useIsTextLarge } from "../base/useIsTextLarge";
import { ScheduleTrack } from "./ScheduleTrack";

const DAY_COLUMN_WIDTH = 32;
const HOURS_COLUMN_WIDTH = 88;
const COLUMN_GAP = 8;
const AXIS_LABELS = ["12", "18", "00"];

/**
 * Seven bars on an axis from 06:00 to 06:00, so that a night is one bar. The row that holds `now`
 * is marked, and the bar under the mark is verdigris unless `isLive` is false.
 */
export function WeeklyScheduleChart({ schedules, now, isLive = true }) {
  const { fontScale } = useWindowDimensions();
  // With large text each bar moves below its day and hours, so there are no text columns.
  const columnWidths = useIsTextLarge()
    ? null
    : { day: DAY_COLUMN_WIDTH * fontScale, hours: HOURS_COLUMN_WIDTH * fontScale };

  return (
    <YStack gap={9}>
      {getWeeklyChartRows(schedules, now).map((row) => (
        <ChartRow key={row.weekday} row={row} columnWidths={columnWidths} isLive={isLive} />
      ))}
      <ChartAxis columnWidths={columnWidths} />
    </YStack>
  );
}

function ChartRow({ row, columnWidths, isLive }) {
  const isCurrent = row.nowFraction !== null;
  const hoursTexts = row.hoursTexts.length > 0 ? row.hoursTexts : ["No offer"];
  const label = `${WEEKDAY_LABELS[row.weekday]}, ${hoursTexts.join(", ")}`;
  const textProps = {
    variant: isCurrent ? "captionStrong" : "caption",
    color: isCurrent ? "foreground" : "foregroundMuted"
  };
  const day = (
    <AppText {...textProps} style={{ width: columnWidths?.day }}>
      {WEEKDAY_SHORT_LABELS[row.weekday]}
    </AppText>
  );
  const track = <ScheduleTrack bars={row.bars} nowFraction={row.nowFraction} isLive={isLive} />;
  const hours = (
    <AppText {...textProps} align="right" isTabular style={{ width: columnWidths?.hours }}>
      {hoursTexts.join("\n")}
    </AppText>
  );

  if (!columnWidths) {
    return (
      <YStack accessible aria-label={label} gap={4} paddingBottom={4}>
        <XStack justifyContent="space-between" gap={COLUMN_GAP}>
          {day}
          {hours}
        </XStack>
        <XStack>{track}</XStack>
      </YStack>
    );
  }
  return (
    <XStack accessible aria-label={label} alignItems="center" gap={COLUMN_GAP}>
      {day}
      {track}
      {hours}
    </XStack>
  );
}

// Each label is centred on a quarter mark of the track.
function ChartAxis({ columnWidths }) {
  return (
    <YStack
      aria-hidden
      marginTop={-6}
      paddingLeft={columnWidths ? columnWidths.day + COLUMN_GAP : 0}
      paddingRight={columnWidths ? columnWidths.hours + COLUMN_GAP : 0}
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
          >
            {label}
          </AppText>
        ))}
      </XStack>
    </YStack>
  );
}
