import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { useMapPalette } from "./useMapPalette";

const OVERHANG = 24;

/** Fades the top of a full-screen map, so that its labels do not mix with the status bar. */
export function StatusBarScrim() {
  const { land } = useMapPalette();
  const height = useSafeAreaInsets().top + OVERHANG;

  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.3" stopColor={land} stopOpacity={0.9} />
            <Stop offset="1" stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" }
});
