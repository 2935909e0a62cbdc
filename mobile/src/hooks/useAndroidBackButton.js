import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** While the screen is focused, Android's back button calls `onBack` instead of navigating. */
export function useAndroidBackButton(onBack, { isEnabled = true } = {}) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android" || !isEnabled) return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onBack])
  );
}
