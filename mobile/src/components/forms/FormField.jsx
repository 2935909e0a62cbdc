import { XStack } from "@tamagui/stacks";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useContext, useEffect, useRef } from "react";
import { View } from "react-native";
import { AppText } from "../base/AppText";
import { Icon } from "../base/Icon";
import { useAnnouncement } from "../base/useAnnouncement";
import { FieldRegistryContext } from "../base/useFieldRegistry";

/**
 * A label above any control, with its `errorMessage` or `hint` below. When a form is refused and
 * this is its first error, the field is scrolled into view and the input in `inputRef` is focused.
 */
export function FormField({
  label,
  hint,
  errorMessage,
  inputRef,
  isErrorAnnounced = true,
  children
}) {
  const viewRef = useRef(null);
  const { addError } = useContext(FieldRegistryContext);
  useAnnouncement(isErrorAnnounced ? errorMessage : null);
  useEffect(() => {
    if (!errorMessage) return;
    const announcement = label ? `${label}: ${errorMessage}` : errorMessage;
    return addError({ viewRef, inputRef, announcement });
  }, [addError, errorMessage, inputRef, label]);

  return (
    <View ref={viewRef} style={{ gap: 6 }}>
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
    </View>
  );
}
