import { AppText } from "../../components/base/AppText";
import { BottomSheet } from "../../components/base/BottomSheet";
import { BoundTextField, SubmitButton } from "../../components/forms/BoundFields";
import { useSchemaForm } from "../../hooks/useSchemaForm";

const DEFAULT_VALUES = { email: "" };

/** Asks for someone else's address, and closes when `onSubmit` has succeeded. */
export function EmailSheet({
  message,
  schema,
  submitLabel,
  isDestructive = false,
  onSubmit,
  ...sheetProps
}) {
  const form = useSchemaForm({
    schema,
    defaultValues: DEFAULT_VALUES,
    async onSubmit(input) {
      await onSubmit(input);
      form.api.reset();
      sheetProps.onClose();
    }
  });

  return (
    <BottomSheet
      {...sheetProps}
      hasUnsavedChanges={form.hasChanges}
      isSubmitting={form.isSubmitting}
      onDiscard={form.reset}
      footer={
        <SubmitButton
          form={form}
          label={submitLabel}
          variant={isDestructive ? "danger" : "primary"}
        />
      }
    >
      <AppText color="foregroundMuted">{message}</AppText>
      <BoundTextField
        form={form}
        name="email"
        label="Their e-mail address"
        placeholder="anna@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!isDestructive}
        onSubmitEditing={isDestructive ? undefined : form.submit}
      />
    </BottomSheet>
  );
}
