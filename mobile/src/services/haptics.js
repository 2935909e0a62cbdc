import * as Haptics from "expo-haptics";

export const haptics = {
  playSelection: () => Haptics.selectionAsync(),
  playTap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playWarning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)
};
