import { inviteStaffSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { BoundTextField, SubmitButton } from "../../../components/forms/BoundFields";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useCallable } from "../../../state/queries/useCallable";

export function InviteStaffSheet({ venueId, onClose }) {
  const inviteStaff = useCallable("inviteStaff", {
    onSuccess() {
      toast("Invitation sent");
      onClose();
    }
  });
  const form = useSchemaForm({
    schema: inviteStaffSchema,
    defaultValues: { venueId, email: "" },
    onSubmit: inviteStaff.mutateAsync
  });

  return (
    <BottomSheet
      isOpen
      title="Invite a colleague"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Send invitation" />}
    >
      <BoundTextField
        form={form}
        name="email"
        label="E-mail address"
        hint="They sign in with this address and get the dashboard straight away."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </BottomSheet>
  );
}
