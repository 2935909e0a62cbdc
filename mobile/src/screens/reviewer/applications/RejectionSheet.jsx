import { rejectionNoteSchema } from "@fyraften/domain";
import { NoteSheet } from "../NoteSheet";

const PRESET_NOTES = {
  "Can't read it": "We couldn't read your proof. Please send a sharper photo, or a screenshot.",
  "Too old": "Your proof is too old. Please send one from the last three months.",
  "Name differs": "The name on your proof doesn't match the name you gave us.",
  "No employer": "We can't see your employer's name. Please send a proof that shows it.",
  "Unclear photo": "Please send a photo that shows your face clearly.",
  "Not hospitality": "Fyraften is for people who work in Copenhagen's hospitality trade."
};

export function RejectionSheet({ fullName, ...sheetProps }) {
  return (
    <NoteSheet
      title="Reject this application?"
      message={`${fullName} sees your note and can resubmit.`}
      label="Note to the applicant"
      presets={PRESET_NOTES}
      schema={rejectionNoteSchema}
      submitLabel="Reject and send note"
      {...sheetProps}
    />
  );
}
