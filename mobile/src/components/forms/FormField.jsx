import { XStack, YStack } from "@tamagui/stacks";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { AppText } from "../base/AppText";
import { Icon } from "../base/Icon";
import { useAnnouncement } from "../base/useAnnouncement";

/** A label above any control, with its `errorMessage` or `hint` below. */
export function FormField({ label, hint, errorMessage, children, ...stackProps }) {
  useAnnouncement(errorMessage);

  return (
    <YStack gap={6} {...stackProps}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(errorMessage) && (
        <XStack role="alert" gap={6} alignItems="center">
          <Icon icon={CircleAlert} size={16} color="onDanger" />
          <AppText variant="captionStrong" color="onDanger">
            {errorMessage}
          </AppText>
        </XStack>
      )}
      {Boolean(hint) && !errorMessage && (
        <AppText variant="caption" color="foregroundMuted">
          {hint}
        </AppText>
      )}
    </YStack>
  );
}
