import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { FailureBanner } from "./FailureBanner";

/** Asks before an action. `message` says what will happen, and `error` why it failed. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = true,
  isLoading,
  error,
  onConfirm,
  children,
  ...sheetProps
}) {
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <FailureBanner error={error} />
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          <ActionButton label={cancelLabel} variant="quiet" onPress={sheetProps.onClose} />
        </>
      }
    >
      <AppText color="foregroundMuted">{message}</AppText>
      {children}
    </BottomSheet>
  );
}

export function DiscardChangesSheet(sheetProps) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you changed here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...sheetProps}
    />
  );
}
