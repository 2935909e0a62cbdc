import { useCallback, useRef } from "react";
import { ScrollView } from "react-native";
import { FieldRegistryContext, useFieldRegistry } from "./useFieldRegistry";

// Room for the error or hint below an input.
const INPUT_BOTTOM_MARGIN = 40;
const FIELD_TOP_MARGIN = 12;

/**
 * A ScrollView for forms: it holds their field registry, and keeps the focused input above the
 * keyboard. iOS does not do so by itself, and Android only as far as the input's own edge.
 */
export function InputScrollView({ onLayout, children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const lastFocusedRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const measureView = useCallback(
    (viewRef) => measureInScrollView(viewRef.current, scrollViewRef.current),
    []
  );

  async function scrollToView(viewRef) {
    const { y } = await measureView(viewRef);
    scrollViewRef.current?.scrollTo({ y: Math.max(y - FIELD_TOP_MARGIN, 0) });
  }

  const revealInput = useCallback(
    async (inputRef) => {
      lastFocusedRef.current = inputRef.current;
      const { y, height } = await measureView(inputRef);
      const offset = y + height + INPUT_BOTTOM_MARGIN - viewportRef.current.height;
      if (offset > viewportRef.current.offset) scrollViewRef.current?.scrollTo({ y: offset });
    },
    [measureView]
  );

  const registry = useFieldRegistry({ measureView, scrollToView, revealInput });

  function handleScroll(event) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  }

  function handleLayout(event) {
    viewportRef.current.height = event.nativeEvent.layout.height;
    if (lastFocusedRef.current?.isFocused()) revealInput(lastFocusedRef);
    onLayout?.(event);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={handleLayout}
      {...scrollViewProps}
    >
      <FieldRegistryContext value={registry}>{children}</FieldRegistryContext>
    </ScrollView>
  );
}

// Resolves to `{ y, height }` within the content. It stays pending if `view` has been unmounted.
function measureInScrollView(view, scrollView) {
  return new Promise((resolve) => {
    view?.measureLayout(scrollView.getInnerViewRef(), (_x, y, _width, height) =>
      resolve({ y, height })
    );
  });
}
