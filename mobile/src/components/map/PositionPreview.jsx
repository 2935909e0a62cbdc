import { StyleSheet, View } from "react-native";
import { CityMap } from "./CityMap";
import { DroppedPin } from "./DroppedPin";
import { MapAttribution } from "./MapAttribution";
import { useMapController } from "./useMapController";

const PREVIEW_HEIGHT = 150;

/** A still map with a pin on `position`. */
export function PositionPreview({ position }) {
  return <StillMap key={`${position.lat} ${position.lng}`} position={position} />;
}

function StillMap({ position }) {
  const controller = useMapController({ positions: [position] }, PREVIEW_HEIGHT);
  return (
    <View style={styles.preview}>
      <CityMap controller={controller} />
      <DroppedPin />
      <View style={styles.attribution}>
        <MapAttribution />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, pointerEvents: "none" },
  attribution: { position: "absolute", left: 8, bottom: 6 }
});
