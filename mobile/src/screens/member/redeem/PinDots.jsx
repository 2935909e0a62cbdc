import { PIN_LENGTH } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming
} from "react-native-reanimated";
import { SIZES } from "../../../theme/designTokens";

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_TIMING = { duration: 60 };
const ROW_STYLE = { flexDirection: "row", alignSelf: "center", gap: 16 };

/** Shows how many digits are typed, never which. Each new `error` shakes the row. */
export function PinDots({ digitCount, error }) {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (error) offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, SHAKE_TIMING))));
  }, [error, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${digitCount} of ${PIN_LENGTH} digits entered`}
      style={[ROW_STYLE, shakeStyle]}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <YStack
          key={index}
          width={18}
          height={18}
          borderRadius="round"
          borderWidth={SIZES.outline}
          borderColor={error ? "onDanger" : "foreground"}
          backgroundColor={index < digitCount ? "foreground" : "transparent"}
        />
      ))}
    </Animated.View>
  );
}
