import { useEffect } from "react";
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { Icon } from "../../../components/base/Icon";
import { usePalette } from "../../../theme/usePalette";

const AnimatedPath = Animated.createAnimatedComponent(Path);
const TICK_PATH = "M4 12.5l5 5L20 6.5";
const TICK_LENGTH = 23;
const TICK_DELAY_MS = 120;
const TICK_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
const POP_SPRING = { duration: 500, dampingRatio: 0.55 };

/** A disc that springs in, holding `icon` or, without one, a tick that draws itself. */
export function OutcomeBadge({ size, icon, color }) {
  const palette = usePalette();
  const scale = useSharedValue(0.5);
  const popStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withSpring(1, POP_SPRING));
  }, [scale]);

  const discStyle = {
    width: size,
    height: size,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: size / 2,
    backgroundColor: palette.onBright
  };
  return (
    <Animated.View aria-hidden style={[discStyle, popStyle]}>
      {icon ? (
        <Icon icon={icon} size={size * 0.54} color={color} strokeWidth={2.5} />
      ) : (
        <AnimatedTick size={size * 0.56} color={palette[color]} />
      )}
    </Animated.View>
  );
}

function AnimatedTick({ size, color }) {
  const hiddenLength = useSharedValue(TICK_LENGTH);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: hiddenLength.get() }));
  useEffect(() => {
    hiddenLength.set(withDelay(TICK_DELAY_MS, withTiming(0, TICK_TIMING)));
  }, [hiddenLength]);

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <AnimatedPath
        d={TICK_PATH}
        fill="none"
        stroke={color}
        strokeWidth={2.75}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={[TICK_LENGTH, TICK_LENGTH]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
