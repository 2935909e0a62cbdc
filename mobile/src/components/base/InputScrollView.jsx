import { createContext, useCallback, useRef } from "react";
import { ScrollView } from "react-native";

// Room for the error or hint below a field.
const FIELD_MARGIN = 40;

/** Holds the function to which a text input passes itself when it gains focus. */
export const InputFocusContext = createContext(null);

/**
 * A ScrollView that scrolls its focused input into view when the keyboard shortens it. iOS does not
 * do so by itself, and Android only as far as the input's own edge.
 */
export function InputScrollView({ onScroll, children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const inputRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const reportFocus = useCallback((input) => void (inputRef.current = input), []);

  function handleScroll(event) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  function revealFocusedInput({ nativeEvent }) {
    if (!inputRef.current?.isFocused()) return;

    const viewportHeight = nativeEvent.layout.height;
    const scrollView = scrollViewRef.current;
    inputRef.current.measureLayout(scrollView.getInnerViewRef(), (_x, y, _width, height) => {
      const offset = y + height + FIELD_MARGIN - viewportHeight;
      if (offset > scrollOffsetRef.current) scrollView.scrollTo({ y: offset });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={revealFocusedInput}
      {...scrollViewProps}
    >
      <InputFocusContext value={reportFocus}>{children}</InputFocusContext>
    </ScrollView>
  );
}
