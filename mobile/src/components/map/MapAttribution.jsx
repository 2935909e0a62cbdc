import { StyleSheet } from "react-native";
import { MAX_DISPLAY_FONT_SCALE, RADII } from "../../theme/designTokens";
import { AppText } from "../base/AppText";
import { useMapPalette } from "./useMapPalette";

/** The credit that the ODbL requires wherever the map is shown. */
export function MapAttribution() {
  return (
    <AppText
      color="foregroundMuted"
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      style={[styles.attribution, { backgroundColor: useMapPalette().land }]}
    >
      © OpenStreetMap contributors
    </AppText>
  );
}

const styles = StyleSheet.create({
  attribution: {
    alignSelf: "flex-start",
    paddingHorizontal: 6,
    borderRadius: RADII.small,
    overflow: "hidden",
    fontSize: 10,
    lineHeight: 16
  }
});
