import { XStack, YStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SIZES } from "../../theme/designTokens";
import { usePalette } from "../../theme/usePalette";
import { AppText } from "./AppText";
import { DiscardQuestion } from "./DiscardQuestion";
import { getFooterPadding } from "./getFooterPadding";
import { IconButton } from "./IconButton";
import { InputScrollView } from "./InputScrollView";
import { SheetHandle } from "./SheetHandle";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible";
import { useSheetMotion } from "./useSheetMotion";

/**
 * A modal sheet, closed by its button, the scrim, a downward drag or Android's back button. With
 * `hasUnsavedChanges` each of them asks first, and calls `onDiscard` before closing. With
 * `isSubmitting` they do nothing, since the request cannot be taken back.
 *
 * Its content is mounted only while open. iOS runs one modal transition at a time: a sheet opened
 * from another must be rendered inside it and close before it. For steps, change its content.
 */
export function BottomSheet({
  isOpen,
  hasUnsavedChanges = false,
  isSubmitting = false,
  footer,
  onClose,
  onDiscard,
  ...panelProps
}) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [isDiscardQuestionVisible, setIsDiscardQuestionVisible] = useState(false);
  if (isDiscardQuestionVisible && !(isOpen && hasUnsavedChanges))
    setIsDiscardQuestionVisible(false);

  function dismissSheet() {
    if (isSubmitting) return;
    if (!hasUnsavedChanges) return onClose();
    Keyboard.dismiss();
    setIsDiscardQuestionVisible(true);
  }

  function discardChanges() {
    onDiscard?.();
    onClose();
  }

  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dismissSheet}
    >
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.scrim }}>
        <Pressable
          testID="sheet-scrim"
          accessible={false}
          aria-hidden
          style={StyleSheet.absoluteFill}
          onPress={dismissSheet}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + 16 }]}
        >
          <SheetPanel
            footer={
              isDiscardQuestionVisible ? (
                <DiscardQuestion
                  onDiscard={discardChanges}
                  onKeepEditing={() => setIsDiscardQuestionVisible(false)}
                />
              ) : (
                footer
              )
            }
            shouldStayOpen={hasUnsavedChanges || isSubmitting}
            onDismiss={dismissSheet}
            {...panelProps}
          />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({ title, footer, shouldStayOpen, onDismiss, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const paddingBottom = getFooterPadding(useIsKeyboardVisible() ? 0 : insets.bottom);
  const { slideStyle, dragGesture } = useSheetMotion(onDismiss, { shouldStayOpen });
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // Both heights are rounded to pixels, so they can differ by a point when the content fits.
  const isContentClipped = contentHeight > viewportHeight + 1;

  return (
    <Animated.View
      style={[styles.panel, { backgroundColor: palette.surface, paddingBottom }, slideStyle]}
      onAccessibilityEscape={onDismiss}
    >
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={styles.header}>
          <SheetHandle />
          <XStack alignItems="center" gap={8}>
            <AppText role="heading" variant="heading" flex={1} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label="Close" variant="bare" onPress={onDismiss} />
          </XStack>
        </Animated.View>
      </GestureDetector>
      <InputScrollView
        style={styles.content}
        contentContainerStyle={styles.contentContainer}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </InputScrollView>
      {footer && (
        <YStack
          gap={8}
          paddingHorizontal="gutter"
          paddingTop={12}
          borderTopWidth={SIZES.divider}
          borderColor={isContentClipped ? "borderSubtle" : "transparent"}
        >
          {footer}
        </YStack>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: { flexShrink: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  header: { gap: 4, paddingTop: 8, paddingBottom: 4, paddingLeft: SIZES.gutter, paddingRight: 8 },
  title: { paddingVertical: 8 },
  content: { flexGrow: 0 },
  contentContainer: { gap: 12, paddingHorizontal: SIZES.gutter, paddingBottom: 4 }
});
