import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { FailureBanner } from "./FailureBanner";

/** Asks before an action. `message` says what will happen. See ConfirmActions for the rest. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  hasUnsavedChanges,
  onClose,
  onDiscard,
  children,
  ...actionProps
}) {
  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      footer={<ConfirmActions onCancel={onClose} {...actionProps} />}
      hasUnsavedChanges={hasUnsavedChanges}
      isSubmitting={hasUnsavedChanges && actionProps.isLoading}
      onClose={onClose}
      onDiscard={onDiscard}
    >
      <AppText color="foregroundMuted">{message}</AppText>
      {children}
    </BottomSheet>
  );
}

/** The footer of a sheet that asks before an action. `error` says why the action failed. */
export function ConfirmActions({
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = true,
  isLoading,
  error,
  onConfirm,
  onCancel
}) {
  return (
    <>
      <FailureBanner error={error} />
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <ActionButton label={cancelLabel} variant="quiet" onPress={onCancel} />
    </>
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
