import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { create } from "zustand";

const STYLE = { flex: 1, minHeight: 0 };

/** Holds `bottomY`, the y below which the focused screen allows no toast, or null for the top. */
export const useToastArea = create(() => ({ bottomY: null }));

/**
 * Wraps a screen's content, so that toasts appear inside its `position` edge. `topInset` is the y
 * of the parent view in the window, and `bottomInset` the height that the system covers.
 */
export function ToastArea({ position, topInset, bottomInset, children }) {
  const isFocused = useIsFocused();
  const [layout, setLayout] = useState(null);
  const bottomY =
    layout && position === "bottom" ? topInset + layout.y + layout.height - bottomInset : null;
  const isAwaitingLayout = position === "bottom" && !layout;

  useEffect(() => {
    if (isFocused && !isAwaitingLayout) useToastArea.setState({ bottomY });
  }, [bottomY, isAwaitingLayout, isFocused]);

  return (
    <View
      testID="toast-area"
      style={STYLE}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {children}
    </View>
  );
}
