import { createContext, useCallback, useEffect, useEffectEvent, useMemo, useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

/** Holds the result of useFieldRegistry. Outside an InputScrollView, registering has no effect. */
export const FieldRegistryContext = createContext({
  inputRefs: [],
  addInput() {},
  addError() {},
  revealInput() {},
  setInvalidSubmitCount() {}
});

/**
 * Tracks the text inputs and field errors of one scroll view, in the order of their position. Each
 * increase of the count passed to `setInvalidSubmitCount` reveals the first error.
 */
export function useFieldRegistry({ measureView, scrollToView, revealInput }) {
  const [mountedInputRefs, addInput] = useRegistrations();
  const [errors, addError] = useRegistrations();
  const [inputRefs, setInputRefs] = useState([]);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);

  useEffect(() => {
    sortByPosition(mountedInputRefs, measureView).then(setInputRefs);
  }, [measureView, mountedInputRefs]);

  const revealFirstError = useEffectEvent(async () => {
    const [error] = await sortByPosition(errors, ({ viewRef }) => measureView(viewRef));
    if (!error) return;

    if (error.inputRef) error.inputRef.current?.focus();
    else Keyboard.dismiss();
    scrollToView(error.viewRef);
    AccessibilityInfo.announceForAccessibility(error.announcement);
  });
  useEffect(() => {
    if (invalidSubmitCount > 0) revealFirstError();
  }, [invalidSubmitCount]);

  return useMemo(
    () => ({ inputRefs, addInput, addError, revealInput, setInvalidSubmitCount }),
    [inputRefs, addInput, addError, revealInput]
  );
}

// Returns a list, and a function that adds an item and returns the function that removes it.
function useRegistrations() {
  const [items, setItems] = useState([]);
  const addItem = useCallback((item) => {
    setItems((current) => [...current, item]);
    return () => setItems((current) => current.filter((other) => other !== item));
  }, []);
  return [items, addItem];
}

// A conditional field mounts after the fields below it, so mount order is not enough.
async function sortByPosition(items, measureItem) {
  const frames = await Promise.all(items.map(measureItem));
  return items
    .map((item, index) => ({ item, y: frames[index].y }))
    .sort((first, second) => first.y - second.y)
    .map(({ item }) => item);
}
