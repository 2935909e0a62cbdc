import { profileRejectionNoteSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { AppText } from "../../../components/base/AppText";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { BoundTextField, SubmitButton } from "../../../components/forms/BoundFields";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useCallable } from "../../../state/queries/useCallable";

export function DeclineChangeSheet({ change, onClose }) {
  const rejection = useCallable("rejectProfileChange");
  const form = useSchemaForm({
    schema: profileRejectionNoteSchema,
    defaultValues: { note: "" },
    async onSubmit({ note }) {
      await rejection.mutateAsync({ memberUserId: change.userId, changeId: change.changeId, note });
      toast("Declined. The member gets your note.");
      onClose();
    }
  });

  return (
    <BottomSheet
      isOpen
      title="Decline this change?"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Decline and send the note" variant="danger" />}
    >
      <AppText color="foregroundMuted">
        {change.currentFullName} keeps the current card, and gets your note in the app and by
        e-mail.
      </AppText>
      <BoundTextField
        form={form}
        name="note"
        label="Note to the member"
        placeholder="What should they change?"
        multiline
      />
    </BottomSheet>
  );
}
