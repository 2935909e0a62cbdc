import { MAX_CANCELLATION_NOTE_LENGTH } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { ConfirmSheet } from "../../../components/base/ConfirmSheet";
import { FormField } from "../../../components/forms/FormField";
import { TextField } from "../../../components/forms/TextField";
import { useVenueEventActions } from "../../../state/events/useEventActions";
import { formatCount } from "../../../utils/textFormats";

const NOTE_LABEL = "Message to members (optional)";

export function CancelEventSheet({ event, isOpen, onClose }) {
  const [note, setNote] = useState("");
  const { cancelEvent } = useVenueEventActions(event.venueId);
  const cancellation = useMutation({
    mutationFn: () => cancelEvent({ eventId: event.id, note }),
    onSuccess() {
      onClose();
      toast("Event cancelled");
    }
  });
  const recipientCount = event.rsvpCount + event.waitingCount;
  const consequence =
    recipientCount > 0
      ? `We e-mail ${formatCount(recipientCount, "member")} and clear the guest list.`
      : "Members will see it as cancelled.";

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Cancel this event?"
      message={`${consequence} This can't be undone.`}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep the event"
      isLoading={cancellation.isPending}
      error={cancellation.error}
      hasUnsavedChanges={note !== ""}
      onConfirm={cancellation.mutate}
      onDiscard={() => setNote("")}
      onClose={onClose}
    >
      <FormField label={NOTE_LABEL}>
        <TextField
          label={NOTE_LABEL}
          value={note}
          placeholder="Say why, or when you'll try again"
          multiline
          maxLength={MAX_CANCELLATION_NOTE_LENGTH}
          onChangeText={setNote}
        />
      </FormField>
    </ConfirmSheet>
  );
}
