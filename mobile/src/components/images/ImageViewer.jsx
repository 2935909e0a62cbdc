import { XStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { Modal, StyleSheet, useWindowDimensions } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../../theme/usePalette";
import { IconButton } from "../base/IconButton";
import { RemoteImage } from "../base/RemoteImage";
import { useZoomGesture } from "./useZoomGesture";

const BUTTON_ZOOM_FACTOR = 1.6;

/** Shows a private image full screen, to pinch, pan and double-tap. It is never cached. */
export function ImageViewer({ isOpen, onClose, ...imageProps }) {
  return (
    <Modal
      visible={isOpen}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ViewerContent onClose={onClose} {...imageProps} />
    </Modal>
  );
}

function ViewerContent({ imageUrl, label, onClose }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { gesture, imageStyle, zoomBy } = useZoomGesture(useWindowDimensions());

  return (
    <GestureHandlerRootView style={[styles.container, { backgroundColor: palette.neutral }]}>
      <GestureDetector gesture={gesture}>
        <Animated.View accessible role="img" aria-label={label} style={styles.container}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.image, imageStyle]}>
            <RemoteImage
              imageUrl={imageUrl}
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={false}
            />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
      <XStack position="absolute" top={insets.top + 8} left={20}>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </XStack>
      <XStack position="absolute" bottom={insets.bottom + 16} right={20} gap={8}>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)} />
      </XStack>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
  image: { pointerEvents: "none" }
});
