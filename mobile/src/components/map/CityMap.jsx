import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { TileLayer } from "./TileLayer";
import { useMapGestures } from "./useMapGestures";
import { useMapPalette } from "./useMapPalette";

/**
 * Fills its parent with the map that `controller` (from useMapController) controls. `children` are
 * its MapAnchors, and `onPress` gets the `{ lat, lng }` of a tap beside them. The parent must also
 * show MapAttribution.
 */
export function CityMap({ controller, onPress, children }) {
  const { land } = useMapPalette();
  const { moveGesture, tapGesture } = useMapGestures(controller, onPress);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen is measured as empty.
    if (width > 0 && height > 0) controller.viewportStore.setState({ width, height });
  }

  return (
    <GestureDetector gesture={moveGesture}>
      <View
        testID="city-map"
        collapsable={false}
        style={[StyleSheet.absoluteFill, { overflow: "hidden", backgroundColor: land }]}
        onLayout={handleLayout}
      >
        <GestureDetector gesture={tapGesture}>
          <View aria-hidden collapsable={false} style={styles.tiles}>
            <TileLayer controller={controller} />
          </View>
        </GestureDetector>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ tiles: { flex: 1, pointerEvents: "box-only" } });
