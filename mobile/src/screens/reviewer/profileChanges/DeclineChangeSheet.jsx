import { profileRejectionNoteSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { useCallable } from "../../../state/queries/useCallable";
import { NoteSheet } from "../NoteSheet";

const PRESET_NOTES = {
  "Unclear photo": "Please send a photo that shows your face clearly.",
  "Someone else": "The new photo doesn't look like the person on the card.",
  Nickname: "Please use the name on your payslip."
};

export function DeclineChangeSheet({ change, isOpen, onClose }) {
  const rejection = useCallable("rejectProfileChange");

  async function declineChange({ note }) {
    await rejection.mutateAsync({ memberUserId: change.userId, changeId: change.changeId, note });
    toast("Declined. The member gets your note.");
    onClose();
  }

  return (
    <NoteSheet
      isOpen={isOpen}
      title="Decline this change?"
      message={`${change.currentFullName} keeps the current card, and gets your note in the app and by e-mail.`}
      label="Note to the member"
      presets={PRESET_NOTES}
      schema={profileRejectionNoteSchema}
      submitLabel="Decline and send the note"
      onClose={onClose}
      onSubmit={declineChange}
    />
  );
}
