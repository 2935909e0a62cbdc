import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { getTranslation } from "./cameraMotion";

const ANCHOR_SIZE = 52;

/** Centres its child on world `x` and `y`, at a constant size. */
export function MapAnchor({ camera, x, y, style, children }) {
  const transformStyle = useAnimatedStyle(() => ({ transform: getTranslation(camera, x, y) }));
  return <Animated.View style={[styles.anchor, style, transformStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: "50%",
    top: "50%",
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    margin: -ANCHOR_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none"
  }
});
