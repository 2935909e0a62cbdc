import { YStack } from "@tamagui/stacks";
import { SIZES } from "../../theme/designTokens";

const TRACK_HEIGHT = 10;

/** One day's `bars`, with a mark at `nowFraction` unless that is null. It fills its row's width. */
export function ScheduleTrack({ bars, nowFraction, isLive }) {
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

function formatPercent(fraction) {
  return `${(fraction * 100).toFixed(2)}%`;
}
