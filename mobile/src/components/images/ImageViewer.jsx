import { XStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useState } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_DISPLAY_FONT_SCALE } from "../../theme/designTokens";
import { usePalette } from "../../theme/usePalette";
import { AppText } from "../base/AppText";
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
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { gesture, imageStyle, zoomBy } = useZoomGesture(frame);

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: palette.background }}
      onAccessibilityEscape={onClose}
    >
      <XStack
        alignItems="center"
        gap={8}
        paddingHorizontal="gutter"
        paddingTop={insets.top + 8}
        paddingBottom={12}
      >
        <IconButton icon={X} label="Close" onPress={onClose} />
        <AppText
          role="heading"
          variant="subhead"
          flex={1}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {label}
        </AppText>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)} />
      </XStack>
      <GestureDetector gesture={gesture}>
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[styles.frame, { backgroundColor: palette.neutral, marginBottom: insets.bottom }]}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        >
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
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  image: { pointerEvents: "none" }
});
