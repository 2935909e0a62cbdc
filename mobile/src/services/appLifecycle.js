import { AppState } from "react-native";

export const appLifecycle = {
  /**
   * The listener gets true on entering the foreground and false on leaving it. The iOS state
   * "inactive", behind a system prompt or the Control Centre, counts as the foreground.
   */
  subscribe(listener) {
    let isForeground = AppState.currentState !== "background";
    const subscription = AppState.addEventListener("change", (state) => {
      if (isForeground === (state !== "background")) return;
      isForeground = !isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  }
};
