import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

// On Android, selectionAsync and impactAsync run the vibrator and ignore the system's touch
// feedback setting. These two constants exist on every API level.
const ANDROID_TOUCH_FEEDBACK = {
  playSelection: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
  playTap: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
};
const IOS_TOUCH_FEEDBACK = {
  playSelection: () => Haptics.selectionAsync(),
  playTap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)
};

export const haptics = {
  ...(Platform.OS === "android" ? ANDROID_TOUCH_FEEDBACK : IOS_TOUCH_FEEDBACK),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playWarning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)
};
