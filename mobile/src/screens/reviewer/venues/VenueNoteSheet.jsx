import { toast } from "@tamagui/toast";
import { AppText } from "../../../components/base/AppText";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { BoundTextField, SubmitButton } from "../../../components/forms/BoundFields";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useCallable } from "../../../state/queries/useCallable";

/** Asks for a note, then calls `functionName` with `input` and that note. */
export function VenueNoteSheet({
  title,
  message,
  noteLabel = "Note to the venue",
  submitLabel,
  successMessage,
  functionName,
  schema,
  input,
  onSuccess,
  onClose
}) {
  const callable = useCallable(functionName);
  const form = useSchemaForm({ schema, defaultValues: { ...input, note: "" }, onSubmit: sendNote });

  async function sendNote(values) {
    await callable.mutateAsync(values);
    toast(successMessage);
    onClose();
    onSuccess?.();
  }

  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form} label={submitLabel} variant="danger" />}
    >
      <AppText color="foregroundMuted">{message}</AppText>
      <BoundTextField form={form} name="note" label={noteLabel} multiline />
    </BottomSheet>
  );
}
