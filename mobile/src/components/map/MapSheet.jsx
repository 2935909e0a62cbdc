import X from "lucide-react-native/icons/x";
import { ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { RADII, SIZES } from "../../theme/designTokens";
import { usePalette } from "../../theme/usePalette";
import { IconButton } from "../base/IconButton";
import { SheetHandle } from "../base/SheetHandle";
import { useSheetMotion } from "../base/useSheetMotion";
import { useMapPalette } from "./useMapPalette";

/**
 * A sheet that leaves the map above it usable, unlike the modal BottomSheet. Dragging `header`
 * down closes it, and `children` scroll when they do not fit.
 */
export function MapSheet({ header, onClose, children }) {
  const { surface } = usePalette();
  const { shadow } = useMapPalette();
  const { slideStyle, dragGesture } = useSheetMotion(onClose);
  const colorStyle = { backgroundColor: surface, boxShadow: `0px -2px 16px ${shadow}` };

  return (
    <Animated.View style={[styles.sheet, colorStyle, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <SheetHandle />
          {header}
        </View>
      </GestureDetector>
      <View style={styles.closeButton}>
        <IconButton
          icon={X}
          label="Close"
          variant="bare"
          color="foregroundMuted"
          onPress={onClose}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    maxHeight: "52%",
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card
  },
  header: { gap: 12, paddingTop: 8, paddingBottom: 12, paddingHorizontal: SIZES.gutter },
  closeButton: { position: "absolute", top: 14, right: 8 },
  content: { paddingHorizontal: SIZES.gutter, paddingBottom: 16 }
});
