import { suspensionNoteSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { ConfirmSheet } from "../../../components/base/ConfirmSheet";
import { useCallable } from "../../../state/queries/useCallable";
import { NoteSheet } from "../NoteSheet";

const PRESET_NOTES = {
  "Card lent out": "Someone else has used your card, which is for you alone.",
  "Left the trade": "It looks like you no longer work in hospitality.",
  Conduct: "We've had a complaint about your conduct."
};

export function SuspendAction({ member }) {
  const [isOpen, setIsOpen] = useState(false);
  const suspension = useCallable("suspendMember", {
    onSuccess: () => toast(`${member.fullName} is suspended`)
  });

  return (
    <>
      <ActionButton label="Suspend" variant="secondary" onPress={() => setIsOpen(true)} />
      <NoteSheet
        isOpen={isOpen}
        title="Suspend this member?"
        message={`${member.fullName}'s card stops working at once and their RSVPs are cancelled. They get your note in the app and by e-mail.`}
        label="Note to the member"
        presets={PRESET_NOTES}
        schema={suspensionNoteSchema}
        submitLabel="Suspend and send note"
        onClose={() => setIsOpen(false)}
        onSubmit={({ note }) => suspension.mutateAsync({ memberUserId: member.userId, note })}
      />
    </>
  );
}

export function ReinstateAction({ member }) {
  const [isOpen, setIsOpen] = useState(false);
  const reinstatement = useCallable("reinstateMember", {
    onSuccess: () => toast(`${member.fullName} is active again`)
  });

  return (
    <>
      <ActionButton label="Reinstate" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        title="Reinstate this member?"
        message={`${member.fullName}'s card works again at once, and we tell them by e-mail.`}
        confirmLabel="Reinstate member"
        isDestructive={false}
        isLoading={reinstatement.isPending}
        error={reinstatement.error}
        onClose={() => setIsOpen(false)}
        onConfirm={() => reinstatement.mutate({ memberUserId: member.userId })}
      />
    </>
  );
}
