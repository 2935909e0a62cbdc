import { XStack, YStack } from "@tamagui/stacks";
import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming
} from "react-native-reanimated";

const PULSE_DURATION_MS = 800;

/** Pulses the SkeletonBlocks inside it, and tells a screen reader that content is loading. */
export function Skeleton({ gap = 16, children }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[{ gap }, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(stackProps) {
  return <YStack height={16} borderRadius="small" backgroundColor="neutral" {...stackProps} />;
}

export function RowsSkeleton({ rowCount = 6, hasAvatar = true, avatarRadius = "round" }) {
  return (
    <Skeleton gap={4}>
      {Array.from({ length: rowCount }, (_, index) => (
        <XStack key={index} gap={12} alignItems="center" paddingVertical={10}>
          {hasAvatar && <SkeletonBlock width={44} height={44} borderRadius={avatarRadius} />}
          <YStack flex={1} gap={8}>
            <SkeletonBlock width={index % 2 ? "55%" : "70%"} />
            <SkeletonBlock width="40%" height={12} />
          </YStack>
        </XStack>
      ))}
    </Skeleton>
  );
}
