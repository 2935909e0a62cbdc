import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// Android reports the keyboard only after it has moved.
const EVENT_PHASE = Platform.OS === "ios" ? "Will" : "Did";

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${EVENT_PHASE}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${EVENT_PHASE}Hide`, () => setIsVisible(false)),
      // On iOS a component that mounts while the keyboard slides away has missed keyboardWillHide.
      Keyboard.addListener("keyboardDidHide", () => setIsVisible(false))
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
