import Store from "lucide-react-native/icons/store";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../theme/designTokens";
import { useMapPalette } from "./useMapPalette";
import { MapPin } from "./MapPin";

const TIP_SIZE = 8;

/** A pin whose tip rests on the centre of its parent. */
export function DroppedPin() {
  const colorStyle = { backgroundColor: useMapPalette().districtLabel };
  return (
    <View style={styles.container}>
      <MapPin icon={Store} variant="tonight" />
      <View style={[styles.stem, colorStyle]} />
      <View style={[styles.tip, colorStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: "50%",
    marginBottom: -TIP_SIZE / 2,
    alignItems: "center",
    pointerEvents: "none"
  },
  stem: { width: 2, height: 10 },
  tip: { width: TIP_SIZE, height: TIP_SIZE, borderRadius: RADII.round }
});
