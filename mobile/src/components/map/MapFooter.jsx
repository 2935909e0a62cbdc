import { StyleSheet, View } from "react-native";
import { SIZES } from "../../theme/designTokens";
import { MapAttribution } from "./MapAttribution";

/** The bottom edge of a map: `legend` over the attribution, and `children` within thumb's reach. */
export function MapFooter({ legend, children }) {
  return (
    <View style={styles.footer}>
      <View style={styles.captions}>
        {legend}
        <MapAttribution />
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: 8,
    marginTop: "auto",
    paddingHorizontal: SIZES.gutter,
    paddingBottom: 12,
    pointerEvents: "box-none"
  },
  captions: { flexShrink: 1, gap: 6, pointerEvents: "none" },
  controls: { alignItems: "flex-end", gap: 8, pointerEvents: "box-none" }
});
