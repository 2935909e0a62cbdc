import { AppState } from "react-native";

export const appLifecycle = {
  /** The listener gets true on entering the foreground and false on leaving it. */
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active")
    );
    return () => subscription.remove();
  }
};
