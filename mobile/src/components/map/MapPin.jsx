import { StyleSheet, View } from "react-native";
import { RADII } from "../../theme/designTokens";
import { usePalette } from "../../theme/usePalette";
import { AppText } from "../base/AppText";
import { useMapPalette } from "./useMapPalette";

/**
 * A round pin with a Lucide `icon`, or else a `count`. `variant` is "tonight", "other" or
 * "selected"; they differ in size as well as colour. `size` makes an empty pin for a legend.
 */
export function MapPin({ icon: PinIcon, count, variant, size }) {
  const { diameter, iconSize, color, ...frameStyle } = usePinStyles()[variant];
  const sizeStyle = { minWidth: size ?? diameter, height: size ?? diameter };

  return (
    <View aria-hidden style={[styles.pin, sizeStyle, frameStyle]}>
      {PinIcon && <PinIcon size={iconSize} color={color} strokeWidth={2} />}
      {!PinIcon && count > 0 && (
        <AppText
          variant={variant === "other" ? "captionStrong" : "label"}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.count, { color }]}
        >
          {count}
        </AppText>
      )}
    </View>
  );
}

function usePinStyles() {
  const palette = usePalette();
  const mapPalette = useMapPalette();
  return {
    other: {
      diameter: 30,
      iconSize: 15,
      color: mapPalette.onPin,
      backgroundColor: mapPalette.pin,
      borderColor: mapPalette.pinOutline
    },
    tonight: {
      diameter: 38,
      iconSize: 19,
      color: palette.onBright,
      backgroundColor: palette.live,
      borderColor: mapPalette.tonightPinOutline
    },
    selected: {
      diameter: 50,
      iconSize: 22,
      color: palette.live,
      backgroundColor: palette.memberCard,
      borderColor: palette.live,
      borderWidth: 3
    }
  };
}

const styles = StyleSheet.create({
  pin: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
    borderWidth: 2
  },
  count: { paddingHorizontal: 4 }
});
