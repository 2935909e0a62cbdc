import { projectPosition } from "@fyraften/domain";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../theme/designTokens";
import { MapAnchor } from "./MapAnchor";
import { useMapPalette } from "./useMapPalette";

/** Marks the phone's own `position`. Taps pass through it to the pins below. */
export function PositionDot({ controller, position }) {
  const palette = useMapPalette();
  const dotColors = { backgroundColor: palette.position, borderColor: palette.positionOutline };

  return (
    <MapAnchor camera={controller.camera} {...projectPosition(position)} style={styles.anchor}>
      <View
        accessible
        role="img"
        aria-label="You are here"
        style={[styles.halo, { backgroundColor: palette.positionHalo }]}
      >
        <View style={[styles.dot, dotColors]} />
      </View>
    </MapAnchor>
  );
}

const styles = StyleSheet.create({
  anchor: { zIndex: 4, pointerEvents: "none" },
  halo: { padding: 12, borderRadius: RADII.round },
  dot: { width: 20, height: 20, borderRadius: RADII.round, borderWidth: 3 }
});
