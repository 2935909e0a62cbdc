import { SECOND_MS } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { usePalette } from "../../theme/usePalette";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const SECONDS_PER_MINUTE = 60;
const SWEEP_TIMING = { duration: SECOND_MS, easing: Easing.linear };

/**
 * A ring round `children` that sweeps once a minute. `now` must change every second; the UI thread
 * animates in between. With reduced motion withTiming jumps, so the ring steps and never stops.
 */
export function LiveClockRing({ now, size, strokeWidth = 5, color = "live", children }) {
  const palette = usePalette();
  const second = now.getUTCSeconds();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };

  const elapsedSeconds = useSharedValue(second);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - elapsedSeconds.get() / SECONDS_PER_MINUTE)
  }));
  useEffect(() => {
    elapsedSeconds.set(second);
    elapsedSeconds.set(withTiming(second + 1, SWEEP_TIMING));
  }, [elapsedSeconds, second]);

  return (
    <YStack width={size} height={size} alignItems="center" justifyContent="center">
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: "-90deg" }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={palette.borderSubtle} />
          <AnimatedCircle
            {...circleProps}
            stroke={palette[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </YStack>
  );
}
