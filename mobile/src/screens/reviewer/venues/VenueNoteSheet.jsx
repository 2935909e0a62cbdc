import { toast } from "@tamagui/toast";
import * as v from "valibot";
import { useCallable } from "../../../state/queries/useCallable";
import { NoteSheet } from "../NoteSheet";

/** Asks for a note, then calls `functionName`, whose input `schema` describes, with `input` too. */
export function VenueNoteSheet({
  functionName,
  schema,
  input,
  successMessage,
  onSuccess,
  onClose,
  ...sheetProps
}) {
  const callable = useCallable(functionName);

  async function sendNote({ note }) {
    await callable.mutateAsync({ ...input, note });
    toast(successMessage);
    onClose();
    onSuccess?.();
  }

  return (
    <NoteSheet
      label="Note to the venue"
      schema={v.pick(schema, ["note"])}
      onSubmit={sendNote}
      onClose={onClose}
      {...sheetProps}
    />
  );
}
